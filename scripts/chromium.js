const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `PATH holds none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** Launches the installed Chromium, headless, with only loopback names resolving. */
function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  });
}

module.exports = {launchChromium};
