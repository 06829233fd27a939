// Reads ZIP files by the format's specification, sharing no code with fflate,
// which writes them in the tests and in the preview.
const {Buffer} = require('node:buffer');
const {crc32, inflateRawSync} = require('node:zlib');

const END_RECORD_SIGNATURE = Buffer.from('PK\x05\x06', 'latin1');
const CENTRAL_HEADER_SIZE = 46;
const LOCAL_HEADER_SIZE = 30;
const DEFLATE_METHOD = 8;

function readContent(archive, header) {
  const localHeader = archive.subarray(header.readUInt32LE(42));
  const start =
    LOCAL_HEADER_SIZE +
    localHeader.readUInt16LE(26) +
    localHeader.readUInt16LE(28);
  const stored = localHeader.subarray(start, start + header.readUInt32LE(20));
  const content =
    header.readUInt16LE(10) === DEFLATE_METHOD
      ? inflateRawSync(stored)
      : stored;
  if (crc32(content) !== header.readUInt32LE(16)) {
    throw new Error('An entry fails its CRC-32 check');
  }
  return content;
}

/** Returns the entries of the ZIP file in the Buffer `archive`, as an object of Buffers by path. */
function readZip(archive) {
  const endRecord = archive.subarray(archive.lastIndexOf(END_RECORD_SIGNATURE));
  const entries = {};
  let header = archive.subarray(endRecord.readUInt32LE(16));
  for (let index = 0; index < endRecord.readUInt16LE(10); index++) {
    const nameEnd = CENTRAL_HEADER_SIZE + header.readUInt16LE(28);
    entries[header.toString('utf8', CENTRAL_HEADER_SIZE, nameEnd)] =
      readContent(archive, header);
    header = header.subarray(
      nameEnd + header.readUInt16LE(30) + header.readUInt16LE(32),
    );
  }
  return entries;
}

module.exports = {readZip};
