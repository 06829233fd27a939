const assert = require('node:assert/strict');
const path = require('node:path');
const {version} = require('../../package.json');
const {listFiles, readText} = require('./files');

const IOS_SOURCES = 'ios/Ribbonleaf';
const XCODE_PROJECT = 'ios/Ribbonleaf.xcodeproj/project.pbxproj';
const INFO_PLIST = `${IOS_SOURCES}/Info.plist`;
const LOCALE_CONFIG = 'android/app/src/main/res/xml/locales_config.xml';
const APP_GRADLE = 'android/app/build.gradle';

const findValues = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]).sort();

function checkLanguages() {
  const infoPlist = readText(INFO_PLIST);
  const [, localizations] = infoPlist.match(
    /CFBundleLocalizations<\/key>(.*?)<\/array>/s,
  );
  const languages = findValues(localizations, /<string>(.+?)</g);
  assert.deepEqual(
    findValues(readText(LOCALE_CONFIG), /android:name="(.+?)"/g),
    languages,
    `${LOCALE_CONFIG} and ${INFO_PLIST} list different languages`,
  );
  const promptKeys = findValues(infoPlist, /<key>(\w+UsageDescription)</g);
  for (const language of languages) {
    const stringsPath = `${IOS_SOURCES}/${language}.lproj/InfoPlist.strings`;
    assert.deepEqual(
      findValues(readText(stringsPath), /^"(\w+)" = ".+";$/gm),
      promptKeys,
      `${stringsPath} does not translate exactly ${promptKeys.join(', ')}`,
    );
  }
  return `${promptKeys.length} permission prompts in ${languages.length} languages`;
}

function checkXcodeMembership() {
  const project = readText(XCODE_PROJECT);
  for (const suffix of ['.swift', '.strings', '.xcprivacy', '.storyboard']) {
    for (const filePath of listFiles(IOS_SOURCES, suffix)) {
      assert.ok(
        project.includes(path.relative('ios', filePath)),
        `${XCODE_PROJECT} lacks ${filePath}`,
      );
    }
  }
}

function checkVersions() {
  const nativeVersions = [
    ...findValues(readText(XCODE_PROJECT), /MARKETING_VERSION = (.+);/g),
    ...findValues(readText(APP_GRADLE), /versionName "(.+)"/g),
  ];
  assert.deepEqual(
    [...new Set(nativeVersions)],
    [version],
    `Native versions ${nativeVersions.join(', ')} differ from ${version} in package.json`,
  );
}

/** Checks the facts that the hand-edited native projects state more than once. */
function checkProjectFiles() {
  checkXcodeMembership();
  checkVersions();
  return `version ${version}, ${checkLanguages()}`;
}

module.exports = {checkProjectFiles};
