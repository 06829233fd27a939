import {
  getAttachmentDirectory,
  getAttachmentLocalPath,
  getAttachmentPath,
} from '../../src/utils/attachment_paths';

const LANDSCAPE_SHAPES = [
  ['#F6C794', 'M0 0h1200v420H0z'],
  ['#FFF1BF', 'M900 120a70 70 0 1 0 140 0a70 70 0 1 0-140 0'],
  ['#C87B54', 'M0 320L240 130l205 160 170-100 275 170 310-85v145H0z'],
  ['#3F7091', 'M0 360q300-35 600-5t600-20v85H0z'],
];

function drawLandscape() {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: 1200,
    height: 420,
  });
  const context = canvas.getContext('2d');
  for (const [color, path] of LANDSCAPE_SHAPES) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return canvas.toDataURL('image/png').split(',')[1];
}

async function writeAttachment(files, {base64, ...fields}) {
  const attachment = {
    ...fields,
    localPath: getAttachmentLocalPath(fields.id, fields.fileName),
  };
  const path = getAttachmentPath(files, attachment);
  await files.writeBase64(path, base64);
  return {...attachment, sizeBytes: await files.getSize(path)};
}

/** Writes the sample's image and file, and returns their attachment fields. */
export async function writeSampleAttachments(files, {imageId, fileId}) {
  await files.makeDirectory(getAttachmentDirectory(files));
  return Promise.all([
    writeAttachment(files, {
      id: imageId,
      kind: 'image',
      fileName: 'Viewpoint.png',
      mime: 'image/png',
      base64: drawLandscape(),
    }),
    writeAttachment(files, {
      id: fileId,
      kind: 'file',
      fileName: 'Boarding pass.txt',
      mime: 'text/plain',
      base64: btoa('Flight to Lisbon, 19:05, seat 14A\n'),
    }),
  ]);
}
