import {getEnv} from 'mobx-state-tree';
import {useState} from 'react';
import {resetSyncState} from '../../src/database/sync_state';
import {PanelButton} from './panel_button';
import {PanelSection} from './panel_section';

const ACCOUNT_IDS = {
  'Signed out': null,
  'Signed in': 'writer',
  'Another account': 'other',
};

const FAULTS = {
  'Remove iCloud data': ({cloud, accountId}) => cloud.deleteZone(accountId),
  'Expire the cursor': ({cloud, accountId}) =>
    cloud.getZone(accountId)?.expireCursors(),
  'Throttle for 20 s': syncStore =>
    syncStore.queueFault('pull', {code: 'throttled', retryAfterMs: 20000}),
  'Lose the next response': syncStore =>
    syncStore.queueFault('push', {isResponseLost: true}),
};

// The database outlives a reload and the fake does not, so the first sign-in starts over.
let hasSignedIn = false;

export function ICloudSection({store}) {
  const {database, services} = getEnv(store);
  const {syncStore} = services;
  const [accountId, setAccountId] = useState(syncStore.accountId);
  const [isFull, setIsFull] = useState(syncStore.cloud.quotaBytes === 0);

  async function selectAccount(id) {
    if (!hasSignedIn && id !== null) {
      hasSignedIn = true;
      await database.write(transaction => resetSyncState(transaction, id));
    }
    syncStore.setAccount(id);
    setAccountId(id);
  }

  function toggleQuota() {
    syncStore.cloud.quotaBytes = isFull ? Infinity : 0;
    setIsFull(!isFull);
    store.sync.syncNow();
  }

  function injectFault(label) {
    FAULTS[label](syncStore);
    store.sync.syncNow();
  }

  return (
    <PanelSection title="iCloud">
      {Object.entries(ACCOUNT_IDS).map(([label, id]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={id === accountId}
          onPress={() => selectAccount(id)}
        />
      ))}
      <PanelButton
        label="iCloud full"
        isSelected={isFull}
        onPress={toggleQuota}
      />
      {Object.keys(FAULTS).map(label => (
        <PanelButton
          key={label}
          label={label}
          onPress={() => injectFault(label)}
        />
      ))}
    </PanelSection>
  );
}
