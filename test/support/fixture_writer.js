import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {getEnv} from 'mobx-state-tree';
import {createRootStore} from '../../src/stores/RootStore';
import {createHeadlessServices} from '../fakes/headless_services';
import {buildFixtureLibrary} from './fixture_library';
import {dumpLibrary} from './library_dump';

/** Replaces `outputDirectory` with `app/`, the files of an installation, `backup.zip` and `records.json`. */
export async function writeFixture(outputDirectory) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'ribbonleaf_'));
  const services = createHeadlessServices({directory});
  services.syncStore.setAccount('writer');
  const store = await createRootStore(services);
  await buildFixtureLibrary(store);
  await store.backup.createBackup();
  const dump = await dumpLibrary(getEnv(store));
  // store.close() would push the change that the fixture keeps waiting.
  store.sync.stop();
  await getEnv(store).database.close();

  fs.rmSync(services.files.cacheDirectory, {recursive: true});
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.cpSync(directory, `${outputDirectory}/app`, {recursive: true});
  fs.rmSync(directory, {recursive: true});
  fs.writeFileSync(
    `${outputDirectory}/backup.zip`,
    services.pickers.savedFiles[0].content,
  );
  fs.writeFileSync(
    `${outputDirectory}/records.json`,
    `${JSON.stringify(dump, null, 2)}\n`,
  );
}
