const assert = require('node:assert/strict');
const {launchChromium} = require('../../scripts/chromium');

const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://localhost:8081';
// The first request to a development server builds the bundle.
const LOAD_TIMEOUT_MS = 180000;
const ACTION_TIMEOUT_MS = 20000;
const ANIMATION_DURATION_MS = 500;
const TABLET_WIDTH = 768;

async function openPage(
  browser,
  {
    width = 390,
    height,
    scheme = 'light',
    language = 'en-US',
    ...contextOptions
  },
) {
  const isTablet = width >= TABLET_WIDTH;
  const page = await browser.newPage({
    viewport: {width, height: height ?? (isTablet ? 820 : 844)},
    colorScheme: scheme,
    locale: language,
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isTablet ? {top: 24, bottom: 20} : {top: 47, bottom: 34},
  });
  // A socket that never connects keeps Fast Refresh from reloading the page.
  await page.routeWebSocket(/.*/, () => {});
  return page;
}

function collectErrors(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  return errors;
}

function createPreview(page) {
  const waitForAnimations = () => page.waitForTimeout(ANIMATION_DURATION_MS);
  return {
    page,
    async load() {
      await page.goto(PREVIEW_URL);
      await page.addStyleTag({content: '.panel-handle { display: none }'});
      await page.waitForFunction(() => window.ribbonleaf);
    },
    async navigate(name, params) {
      await page.evaluate(
        route => window.ribbonleaf.navigation.navigate(...route),
        [name, params],
      );
      await waitForAnimations();
    },
    async showSheet(name, props) {
      await page.evaluate(
        sheet => {
          window.ribbonleaf.showSheet(...sheet);
        },
        [name, props],
      );
      await waitForAnimations();
    },
    createDocuments: drafts =>
      page.evaluate(list => window.ribbonleaf.createDocuments(list), drafts),
    pressButton: name => page.getByRole('button', {name, exact: true}).click(),
    async takeScreenshot(path) {
      await waitForAnimations();
      await page.screenshot({path});
    },
  };
}

async function prepareApp(preview, {isOnboarded, isSubscribed, hasSamples}) {
  const {page} = preview;
  await preview.load();
  if (isSubscribed) {
    await page.evaluate(() =>
      window.ribbonleaf.services.billing.setEntitlement('active'),
    );
  }
  if (hasSamples) {
    preview.sampleIds = await page.evaluate(() =>
      window.ribbonleaf.loadSampleLibrary(),
    );
  }
  if (isOnboarded) {
    await page.evaluate(() =>
      window.ribbonleaf.store.settings.completeOnboarding('Mara'),
    );
    await page.waitForFunction(() => window.ribbonleaf.navigation.isReady());
  }
}

/**
 * Opens a fresh install of the preview, awaits `runJourney(preview)` and closes
 * the browser. It rejects on any console error. Other options than those named
 * here and in openPage reach Playwright's browser context. `preview.load()` relaunches.
 */
async function withPreview(
  {
    isOnboarded = true,
    isSubscribed = false,
    hasSamples = false,
    ...pageOptions
  },
  runJourney,
) {
  const browser = await launchChromium();
  let errors = [];
  try {
    const page = await openPage(browser, pageOptions);
    errors = collectErrors(page);
    const preview = createPreview(page);
    await prepareApp(preview, {isOnboarded, isSubscribed, hasSamples});
    await runJourney(preview);
  } catch (error) {
    throw errors.length > 0
      ? new Error(`Console errors:\n${errors.join('\n')}`, {cause: error})
      : error;
  } finally {
    await browser.close();
  }
  assert.deepEqual(errors, [], `Console errors:\n${errors.join('\n')}`);
}

module.exports = {withPreview};
