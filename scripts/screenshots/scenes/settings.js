const fs = require('node:fs');
const {strToU8, zipSync} = require('fflate');

const NOTES_ARCHIVE = Buffer.from(
  zipSync({
    'Botany/Ferns.md': strToU8('See [[Mosses]].\n\n![](missing.png)'),
    'Botany/Mosses.md': strToU8('They have no roots.'),
    'Botany/Lichens.md': strToU8('A fungus and an alga.'),
    'Journal.md': strToU8('Rain all day.'),
    'Letters.md': strToU8('Dear Ana,'),
    'Recipes.md': strToU8('Lemon pasta.'),
  }),
);

async function chooseImport({navigate, chooseFile}, buffer = NOTES_ARCHIVE) {
  await navigate('Import');
  await chooseFile('Choose files', 'notes.zip', buffer);
}

async function saveBackup({navigate, pressString, page}) {
  await navigate('Backup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressString('backup.backUpNow'),
  ]);
  await page.getByText('Backup saved').waitFor();
  return fs.readFileSync(await download.path());
}

async function chooseBackup(driver) {
  const buffer = await saveBackup(driver);
  await driver.chooseFile('Restore a backup', 'backup.zip', buffer);
  await driver.page.getByRole('switch').waitFor();
}

const createPanelScene =
  (routeName, ...labels) =>
  async ({pressPanelButton, navigate}) => {
    for (const label of labels) {
      await pressPanelButton(label);
    }
    await navigate(routeName);
  };

const freeUser = {
  install: {},
  scenes: {
    settings: ({navigate}) => navigate('Settings'),
    async settings_end({navigate, findButton}) {
      await navigate('Settings');
      await findButton(/Privacy/).scrollIntoViewIfNeeded();
    },
    profile: ({navigate}) => navigate('Profile'),
    language: ({navigate}) => navigate('Language'),
    terms: ({navigate}) => navigate('Terms'),
    privacy: ({navigate}) => navigate('Privacy'),
    backup: ({navigate}) => navigate('Backup'),
    import: ({navigate}) => navigate('Import'),
    async import_failure(driver) {
      await chooseImport(driver, Buffer.from('no archive'));
      await driver.page.getByText('Nothing was imported').waitFor();
    },
    async import_review(driver) {
      await chooseImport(driver);
      await driver.findButton('Choose documents').waitFor();
    },
    sync_unavailable: ({navigate}) => navigate('SyncSettings'),
    paywall: ({navigate}) => navigate('Paywall'),

    paywall_loading: createPanelScene('Paywall', 'Timing out'),
    paywall_error: createPanelScene('Paywall', 'Unavailable'),
    async paywall_pending(driver) {
      await createPanelScene('Paywall', 'Pending')(driver);
      await driver.pressString('billing.subscribe');
    },
    async import_choice(driver) {
      await chooseImport(driver);
      await driver.pressString('importer.limit.choose');
      await driver.page.getByRole('checkbox').first().click();
    },
  },
};

const subscriber = {
  install: {hasSamples: true, isSubscribed: true},
  scenes: {
    settings_subscribed: freeUser.scenes.settings_end,
    paywall_plan_change: ({navigate}) => navigate('Paywall'),
    backup_saved: saveBackup,
    restore_review: chooseBackup,
    async restore_result(driver) {
      await chooseBackup(driver);
      await driver.pressString('backup.review.confirm');
      await driver.page.getByText('Backup restored').waitFor();
    },
    async import_result(driver) {
      await chooseImport(driver);
      await driver.findButton('Import 6 documents').click();
      await driver.findButton('Open Library').waitFor();
    },
    sync_synced: createPanelScene('SyncSettings', 'Signed in'),
    sync_account_switched: createPanelScene(
      'SyncSettings',
      'Signed in',
      'Another account',
    ),
  },
};

module.exports = [freeUser, subscriber];
