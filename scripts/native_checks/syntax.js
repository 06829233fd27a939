const assert = require('node:assert/strict');
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const {parse, registerDynamicLanguage} = require('@ast-grep/napi');
const {listFiles, readText} = require('./files');

const SOURCE_DIRECTORIES = ['modules', 'ios/Ribbonleaf', 'android/app/src'];
const LANGUAGES = {
  swift: {extension: '.swift', invalidSource: 'class A { func f() { g() }\n'},
  kotlin: {extension: '.kt', invalidSource: 'class A { fun f() { g() }\n'},
};

// The parser recovers from a missing token by inserting a zero-length leaf.
function findErrorLines(node) {
  const {start, end} = node.range();
  const children = node.children();
  const isMissingToken = children.length === 0 && start.index === end.index;
  return node.kind() === 'ERROR' || isMissingToken
    ? [start.line + 1]
    : children.flatMap(findErrorLines);
}

function checkLanguage(language, {extension, invalidSource}) {
  const findErrors = source => findErrorLines(parse(language, source).root());
  assert.ok(
    findErrors(invalidSource).length > 0,
    `The ${language} parser accepts a missing brace`,
  );
  const filePaths = SOURCE_DIRECTORIES.flatMap(directory =>
    listFiles(directory, extension),
  );
  const locations = filePaths.flatMap(filePath =>
    findErrors(readText(filePath)).map(line => `${filePath}:${line}`),
  );
  assert.ok(
    locations.length === 0,
    `Syntax errors at\n${locations.join('\n')}`,
  );
  return `${filePaths.length} ${language} files parse`;
}

function checkSyntax() {
  registerDynamicLanguage({kotlin, swift});
  return Object.entries(LANGUAGES)
    .map(([language, settings]) => checkLanguage(language, settings))
    .join(', ');
}

module.exports = {checkSyntax};
