const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const path = require('node:path');
const {ROOT, listFiles, readText} = require('./files');

const SOURCE_EXTENSIONS = {apple: '.swift', android: '.kt'};

function runAutolinking(...commandArguments) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), ...commandArguments, '--json'],
    {cwd: ROOT, encoding: 'utf8'},
  );
  return JSON.parse(output);
}

/** Checks that each class that a local module declares for `platform` exists and is linked. */
function checkLocalModules(platform) {
  const {modules} = runAutolinking('resolve', '--platform', platform);
  const linkedModules = JSON.stringify(modules);
  for (const configPath of listFiles('modules', 'expo-module.config.json')) {
    const sources = listFiles(
      path.dirname(configPath),
      SOURCE_EXTENSIONS[platform],
    ).map(readText);
    for (const qualifiedName of JSON.parse(readText(configPath))[platform]
      ?.modules ?? []) {
      const declaration = new RegExp(
        `class ${qualifiedName.split('.').at(-1)}\\b`,
      );
      assert.ok(
        sources.some(source => declaration.test(source)),
        `${configPath} names ${qualifiedName}, which has no ${platform} source`,
      );
      assert.ok(
        linkedModules.includes(`"${qualifiedName}"`),
        `${qualifiedName} is not linked on ${platform}`,
      );
    }
  }
  return `${modules.length} Expo modules on ${platform}`;
}

function checkAutolinking() {
  const {duplicates} = runAutolinking('verify', '--platform', 'native');
  assert.ok(
    duplicates.length === 0,
    `Native packages are installed twice: ${duplicates.map(({name}) => name).join(', ')}`,
  );
  return `no duplicates, ${Object.keys(SOURCE_EXTENSIONS).map(checkLocalModules).join(', ')}`;
}

module.exports = {checkAutolinking};
