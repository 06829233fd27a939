function downloadBlob(blob, fileName) {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = fileName;
  anchor.click();
}

function printBlob(blob) {
  document.getElementById('print-frame')?.remove();
  const frame = document.createElement('iframe');
  frame.id = 'print-frame';
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.src = URL.createObjectURL(blob);
  frame.onload = async () => {
    await frame.contentDocument.fonts.ready;
    frame.contentWindow.print();
  };
  document.body.append(frame);
}

const PRINT_JOB_TYPE = 'text/html;print-job';

/** A page cannot write a PDF, so the file holds the HTML until it is printed. */
export function createPdf({putBlob}) {
  return {
    hasNativeMargins: false,
    createPdf: ({html, target}) =>
      putBlob(target, new Blob([html], {type: PRINT_JOB_TYPE})),
  };
}

/** Downloads a file. For a PDF it opens the print dialog, which offers "Save as PDF". */
export async function deliverFile({getBlob}, {path, fileName}) {
  const blob = getBlob(path);
  if (blob.type === PRINT_JOB_TYPE) {
    printBlob(blob.slice(0, blob.size, 'text/html'));
  } else {
    downloadBlob(blob, fileName ?? path.split('/').at(-1));
  }
  return true;
}
