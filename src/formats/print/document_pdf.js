import {getAttachmentPath} from '../../utils/attachment_paths';
import {throwIfAborted} from '../../utils/cancellation';
import {getPaperSize} from './paper_sizes';
import {buildPrintHtml} from './print_html';

// The printer takes one string that holds every image as base64.
export const MAX_PRINTED_IMAGE_BYTES = 60 * 1024 * 1024;

export class PrintSizeError extends Error {
  constructor(sizeBytes) {
    super(
      `Images total ${sizeBytes} bytes; the maximum is ${MAX_PRINTED_IMAGE_BYTES}`,
    );
    this.name = 'PrintSizeError';
    this.maxBytes = MAX_PRINTED_IMAGE_BYTES;
  }
}

async function readImageUris(files, attachments, {signal, onProgress}) {
  const sizeBytes = attachments.reduce(
    (sum, image) => sum + image.sizeBytes,
    0,
  );
  if (sizeBytes > MAX_PRINTED_IMAGE_BYTES) {
    throw new PrintSizeError(sizeBytes);
  }
  const imageUris = new Map();
  for (const attachment of attachments) {
    throwIfAborted(signal);
    const base64 = await files.readBase64(getAttachmentPath(files, attachment));
    imageUris.set(attachment.id, `data:${attachment.mime};base64,${base64}`);
    onProgress(imageUris.size / (attachments.length + 1));
  }
  return imageUris;
}

/**
 * Prints `document` into the file at `target`. `attachments` are its images and
 * drawings, each with its file. `localization` is {language, t, formatDay}.
 */
export async function writeDocumentPdf(
  {files, fonts, locale, pdf},
  {document, attachments, localization, target, signal, onProgress},
) {
  const {width, height, margin} = getPaperSize(
    locale.getPreferences().regionCode,
  );
  const html = await buildPrintHtml(document, {
    ...localization,
    fonts,
    page: {height, margin, hasNativeMargins: pdf.hasNativeMargins},
    imageUris: await readImageUris(files, attachments, {signal, onProgress}),
  });
  throwIfAborted(signal);
  await pdf.createPdf({html, width, height, margin, target});
}
