// Exports both Hermes bundles into dist/, and proves from their source maps that
// they hold only release code.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {devDependencies} = require('../package.json');

const ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT, 'dist');
const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC = 'c61fbc03c103191f';
const REQUIRED_SOURCES = ['/index.js', '/src/platform/billing.js'];

function exportBundles() {
  execFileSync(
    process.execPath,
    [
      '--dns-result-order=ipv4first',
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap(platform => ['--platform', platform]),
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    {
      cwd: ROOT,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
      },
    },
  );
}

/** `source` is a source map entry: a path from the project root, or a module that Metro generates. */
function isReleaseSource(source) {
  if (source.includes('/node_modules/')) {
    return Object.keys(devDependencies).every(
      name => !source.includes(`/node_modules/${name}/`),
    );
  }
  return /^(\/index\.js$|\/src\/|\0polyfill:)/.test(source);
}

function checkBundle(platform, bundlePath) {
  const bytecode = fs.readFileSync(bundlePath);
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  assert.equal(
    bytecode.toString('hex', 0, 8),
    HERMES_MAGIC,
    `${bundlePath} is not Hermes bytecode`,
  );
  for (const source of REQUIRED_SOURCES) {
    assert.ok(
      sources.includes(source),
      `The ${platform} bundle lacks ${source}`,
    );
  }
  const forbiddenSources = sources.filter(source => !isReleaseSource(source));
  assert.ok(
    forbiddenSources.length === 0,
    `The ${platform} bundle holds dev, test or web code:\n${forbiddenSources.join('\n')}`,
  );
  const megabytes = (bytecode.length / 1e6).toFixed(2);
  process.stdout.write(
    `${platform}: ${megabytes} MB of Hermes bytecode from ${sources.length} modules, none dev, test or web\n`,
  );
}

exportBundles();
const {fileMetadata} = JSON.parse(
  fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
);
for (const platform of PLATFORMS) {
  checkBundle(
    platform,
    path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle),
  );
}
