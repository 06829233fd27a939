const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.join(__dirname, '..', '..');

const readText = relativePath =>
  fs.readFileSync(path.join(ROOT, relativePath), 'utf8');

/** Lists the files under `directory`, outside build output, whose path ends with `suffix`. */
function listFiles(directory, suffix) {
  return fs
    .readdirSync(path.resolve(ROOT, directory), {recursive: true})
    .filter(
      filePath =>
        filePath.endsWith(suffix) &&
        !filePath.split(path.sep).includes('build'),
    )
    .map(filePath => path.join(directory, filePath));
}

module.exports = {ROOT, listFiles, readText};
