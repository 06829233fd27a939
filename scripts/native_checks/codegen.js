const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {dependencies} = require('../../package.json');
const {ROOT, readText} = require('./files');

const CODEGEN_SCRIPT = path.join(
  ROOT,
  'node_modules/react-native/scripts/generate-codegen-artifacts.js',
);

function listSpecNames() {
  return Object.keys(dependencies)
    .map(
      name =>
        JSON.parse(readText(`node_modules/${name}/package.json`)).codegenConfig,
    )
    .filter(config => config?.name && !config.includesGeneratedCode)
    .map(config => config.name);
}

/** Runs React Native's codegen for both platforms, and expects output for each library's spec. */
function checkCodegen() {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'ribbonleaf_codegen_'),
  );
  try {
    execFileSync(
      process.execPath,
      [
        CODEGEN_SCRIPT,
        '--path',
        ROOT,
        '--targetPlatform',
        'all',
        '--outputPath',
        outputDirectory,
      ],
      {stdio: ['ignore', 'ignore', 'inherit']},
    );
    const filePaths = fs.readdirSync(outputDirectory, {recursive: true});
    const specNames = listSpecNames();
    for (const specName of specNames) {
      assert.ok(
        filePaths.some(filePath => filePath.includes(specName)),
        `Codegen wrote nothing for ${specName}`,
      );
    }
    return `${specNames.length} library specs generate`;
  } finally {
    fs.rmSync(outputDirectory, {recursive: true});
  }
}

module.exports = {checkCodegen};
