import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {pathToFileURL} from 'node:url';

function describeEntry(directory, name) {
  const path = `${directory}/${name}`;
  const stats = fs.statSync(path);
  return {name, path, isDirectory: stats.isDirectory(), sizeBytes: stats.size};
}

/** Binary access for the archive fake. The app itself reads bytes as base64. */
export const binaryFiles = {
  readBytes: async path => fs.readFileSync(path),
  writeBytes: async (path, bytes) => fs.writeFileSync(path, bytes),
};

/**
 * Real files under `directory`. The calls are synchronous inside, so they settle
 * under fake timers. As on a phone, no write creates its parent directory.
 */
export function createFakeFiles(directory) {
  const documentDirectory = `${directory}/documents`;
  const cacheDirectory = `${directory}/cache`;
  fs.mkdirSync(documentDirectory, {recursive: true});
  fs.mkdirSync(cacheDirectory, {recursive: true});
  return {
    documentDirectory,
    cacheDirectory,
    copyFile: async (source, target) => fs.copyFileSync(source, target),
    moveFile: async (source, target) => fs.renameSync(source, target),
    remove: async path => fs.rmSync(path, {recursive: true, force: true}),
    exists: async path => fs.existsSync(path),
    async makeDirectory(path) {
      fs.mkdirSync(path, {recursive: true});
    },
    readDirectory: async path =>
      fs.readdirSync(path).map(name => describeEntry(path, name)),
    getSize: async path => fs.statSync(path).size,
    readText: async path => fs.readFileSync(path, 'utf8'),
    writeText: async (path, text) => fs.writeFileSync(path, text),
    readBase64: async path => fs.readFileSync(path, 'base64'),
    writeBase64: async (path, base64) =>
      fs.writeFileSync(path, Buffer.from(base64, 'base64')),
    getUri: path => pathToFileURL(path).href,
  };
}
