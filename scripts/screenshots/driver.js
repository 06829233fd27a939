const fs = require('node:fs');
const path = require('node:path');
const {overrideFontScale, scaleTextElements} = require('./font_scale');

const START_TIME = new Date(2027, 4, 12, 9, 41);
const PROFILE_NAME = 'Mara';
const SETTLE_INTERVAL_MS = 300;
// A spinner never settles.
const MAX_CAPTURE_COUNT = 8;

/** Runs in the page, on an empty install. Resolves with the sample documents' ids by title. */
async function populateInstall({name, hasSamples, isSubscribed}) {
  const {store, services, loadSampleLibrary} = window.ribbonleaf;

  services.billing.setEntitlement(isSubscribed ? 'active' : 'inactive');
  const sampleIds = hasSamples ? await loadSampleLibrary() : {};
  if (name) {
    await store.settings.completeOnboarding(name);
  }
  return sampleIds;
}

/** Runs in the page. Returns to Home, with every screen remounted. */
function resetNavigation() {
  const {store, navigation} = window.ribbonleaf;
  store.toast.dismiss();
  if (navigation.isReady()) {
    navigation.resetRoot({routes: [{name: 'Tabs'}]});
  }
}

/** Writes the page's picture to `filePath` once two captures in a row are equal. */
async function saveSettledScreenshot(page, filePath) {
  let picture = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    const previousPicture = picture;
    await page.evaluate(() =>
      window.ribbonleaf?.database.read(() => null).catch(() => null),
    );
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    picture = await page.screenshot();
    if (picture.equals(previousPicture)) {
      break;
    }
  }
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, picture);
}

/** Extends `preview` with what a scene needs, for one of VARIANTS. */
async function createDriver(preview, variant) {
  const {width, height, insets, locale, fontScale} = variant;
  const {language} = new Intl.Locale(locale);
  const {page} = preview;
  const {origin} = new URL(page.url());
  const strings = require(`../../src/i18n/locales/${language}.json`);
  const getString = key =>
    key.split('.').reduce((parent, name) => parent[name], strings);
  const findButton = name =>
    page.getByRole('button', {name}).filter({visible: true}).last();
  const session = await page.context().newCDPSession(page);
  let sampleIds = {};

  await page.setViewportSize({width, height});
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await session.send('Emulation.setUserAgentOverride', {
    userAgent: await page.evaluate(() => navigator.userAgent),
    acceptLanguage: locale,
  });
  if (fontScale !== 1) {
    await overrideFontScale(page, fontScale);
  }

  return {
    ...preview,
    findButton,
    takeScreenshot: filePath => saveSettledScreenshot(page, filePath),
    getSampleId: title => sampleIds[title],
    openTab: screen => preview.navigate('Tabs', {screen}),
    openSample: (routeName, title) =>
      preview.navigate(routeName, {documentId: sampleIds[title]}),
    pressString: key =>
      page
        .getByRole('button', {name: getString(key), exact: true})
        .last()
        .click(),
    selectTab: key =>
      page
        .getByRole('tab', {name: getString(key)})
        .last()
        .click(),
    selectMenuItem: key =>
      page.getByRole('menuitem', {name: getString(key), exact: true}).click(),

    async pressPanelButton(name) {
      const panel = page.locator('#developer-panel');
      await panel.evaluate(element => element.showPopover());
      await panel.getByRole('button', {name, exact: true}).click();
      await panel.evaluate(element => element.hidePopover());
    },

    async chooseFile(buttonName, name, buffer) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        findButton(buttonName).click(),
      ]);
      await chooser.setFiles({name, buffer, mimeType: 'application/zip'});
    },

    async reinstall({isOnboarded = true, prepare, ...options}) {
      await page.goto('about:blank');
      await session.send('Storage.clearDataForOrigin', {
        origin,
        storageTypes: 'all',
      });
      await page.clock.setSystemTime(START_TIME);
      await preview.load();

      const name = isOnboarded && PROFILE_NAME;
      sampleIds = await page.evaluate(populateInstall, {...options, name});
      await prepare?.(page);
      if (isOnboarded) {
        await page.waitForFunction(() =>
          window.ribbonleaf.navigation.isReady(),
        );
      }
      if (fontScale !== 1) {
        await page.evaluate(scaleTextElements, fontScale);
      }
    },

    /** Closes the previous scene's menu, confirmation, sheet and screens. */
    async closeAll() {
      const overlays = page.locator('dialog[open], [aria-modal=true]');
      if ((await overlays.count()) > 0) {
        await page.keyboard.press('Escape');
        await overlays.first().waitFor({state: 'detached'});
      }
      await page.evaluate(resetNavigation);
    },

    async detach() {
      await page.unrouteAll();
      await session.detach();
    },
  };
}

module.exports = {createDriver};
