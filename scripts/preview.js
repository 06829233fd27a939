const {spawn} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PREVIEW_ROOT = path.join(__dirname, '..', 'dev');
const PORT = process.env.PORT ?? '8081';
const COMMANDS = {
  start: ['start', '--localhost', '--port', PORT],
  export: ['export', '--platform', 'web', '--output-dir', 'dist'],
};

/** SQLite's worker build is served as static files, as its documentation describes. */
function copySqliteBuild() {
  const source = path.dirname(
    require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
  );
  const target = path.join(PREVIEW_ROOT, 'public', 'dist');
  for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
    fs.cpSync(path.join(source, fileName), path.join(target, fileName));
  }
}

const commandName = process.argv[2];
if (!Object.hasOwn(COMMANDS, commandName)) {
  process.stderr.write('Usage: node scripts/preview.js start|export\n');
  process.exit(2);
}

copySqliteBuild();
const expoProcess = spawn(
  process.execPath,
  [
    '--dns-result-order=ipv4first',
    require.resolve('expo/bin/cli'),
    ...COMMANDS[commandName],
  ],
  {
    cwd: PREVIEW_ROOT,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  },
);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => expoProcess.kill(signal));
}
expoProcess.on('exit', exitCode => process.exit(exitCode ?? 1));
