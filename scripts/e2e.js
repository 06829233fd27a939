// Serves dev/dist on loopback and runs the journeys: all of them, or those given as arguments.
const {spawn} = require('node:child_process');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const mimeTypes = require('mime');

const EXPORT_DIRECTORY = path.join(__dirname, '..', 'dev', 'dist');
const JOURNEY_DIRECTORY = path.join(__dirname, '..', 'test', 'e2e');

function serveFile(request, response) {
  const {pathname} = new URL(request.url, 'http://localhost');
  const urlPath =
    pathname === '/' ? '/index.html' : decodeURIComponent(pathname);
  const filePath = path.join(EXPORT_DIRECTORY, path.posix.normalize(urlPath));
  fs.readFile(filePath, (error, content) => {
    response.writeHead(error ? 404 : 200, {
      'Content-Type': mimeTypes.getType(filePath) ?? 'application/octet-stream',
    });
    response.end(content);
  });
}

function listJourneys() {
  return fs
    .readdirSync(JOURNEY_DIRECTORY)
    .filter(fileName => fileName.endsWith('.e2e.js'))
    .map(fileName => path.join(JOURNEY_DIRECTORY, fileName));
}

if (!fs.existsSync(path.join(EXPORT_DIRECTORY, 'index.html'))) {
  process.stderr.write('dev/dist is missing. Run "npm run preview:export".\n');
  process.exit(2);
}

const server = http.createServer(serveFile).listen(0, '127.0.0.1', () => {
  const journeyPaths =
    process.argv.length > 2 ? process.argv.slice(2) : listJourneys();
  const PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  spawn(
    process.execPath,
    ['--test', '--test-concurrency=1', '--test-reporter=spec', ...journeyPaths],
    {
      stdio: 'inherit',
      env: {...process.env, PREVIEW_URL},
    },
  ).on('exit', exitCode => process.exit(exitCode ?? 1));
});
