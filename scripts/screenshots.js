// Captures scenes of a running preview as screenshots/<variant>/<scene>.<scheme>.png,
// and lists the targets under 44 points and the text that leaves the window.
const path = require('node:path');
const {parseArgs} = require('node:util');
const {VARIANTS} = require('./screenshots/variants');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');
// The `scenes` of a group share one `install`, unless it is `isPerScene`.
const SCENE_GROUPS = [
  ...require('./screenshots/scenes/first_launch'),
  ...require('./screenshots/scenes/library'),
  ...require('./screenshots/scenes/editor'),
  ...require('./screenshots/scenes/calendar'),
  ...require('./screenshots/scenes/settings'),
  ...require('./screenshots/scenes/edge_cases'),
];

const {values: flags} = parseArgs({
  options: {
    scenes: {type: 'string', default: '.'},
    variants: {type: 'string', default: Object.keys(VARIANTS).join()},
    schemes: {type: 'string'},
    url: {type: 'string'},
  },
});
if (flags.url) {
  process.env.PREVIEW_URL = flags.url;
}
const {withPreview} = require('../test/e2e/preview');
const {createDriver} = require('./screenshots/driver');
const {findLayoutProblems} = require('./screenshots/layout_problems');

const printLine = line => process.stdout.write(`${line}\n`);

function getVariant(name) {
  if (!VARIANTS[name]) {
    throw new Error(
      `Unknown variant "${name}". Use ${Object.keys(VARIANTS).join(', ')}.`,
    );
  }
  const {schemes} = VARIANTS[name];
  return {
    ...VARIANTS[name],
    name,
    schemes: flags.schemes?.split(',') ?? schemes,
  };
}

const selectScenes = (group, variant) =>
  Object.entries(group.scenes).filter(
    ([name]) =>
      new RegExp(flags.scenes).test(name) &&
      (variant.sceneNames?.includes(name) ?? true),
  );

async function captureScene(driver, variant, [name, openScene]) {
  await driver.page.emulateMedia({colorScheme: variant.schemes[0]});
  await driver.closeAll();
  await openScene(driver);
  for (const scheme of variant.schemes) {
    await driver.page.emulateMedia({colorScheme: scheme});
    await driver.takeScreenshot(
      path.join(OUTPUT_DIRECTORY, variant.name, `${name}.${scheme}.png`),
    );
  }
  for (const problem of await driver.page.evaluate(findLayoutProblems)) {
    printLine(`${variant.name}/${name}: ${problem}`);
  }
}

async function captureVariant(preview, variant) {
  const driver = await createDriver(preview, variant);
  for (const group of SCENE_GROUPS) {
    for (const [index, scene] of selectScenes(group, variant).entries()) {
      if (index === 0 || group.install.isPerScene) {
        await driver.reinstall(group.install);
      }
      await captureScene(driver, variant, scene).catch(error => {
        printLine(`${variant.name}/${scene[0]} failed: ${error.message}`);
        process.exitCode = 1;
      });
    }
  }
  await driver.detach();
  printLine(`Captured ${variant.name}`);
}

const variants = flags.variants.split(',').map(getVariant);
withPreview({isOnboarded: false}, async preview => {
  for (const variant of variants) {
    await captureVariant(preview, variant);
  }
});
