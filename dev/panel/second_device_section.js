import {getEnv} from 'mobx-state-tree';
import {useState} from 'react';
import {navigationRef} from '../../src/components/layout/navigation_ref';
import {loadDocument} from '../../src/database/documents';
import {saveDrafts} from '../../src/sync/save_drafts';
import {INLINE_TEXT_TYPES} from '../../src/utils/block_types';
import {
  buildNewDocument,
  DOCUMENT_EDITS,
  playSecondDevice,
  selectDocument,
} from '../second_device';
import {PanelButton} from './panel_button';
import {PanelSection} from './panel_section';

// Overlapping actions would conflict with each other.
let queueTail = Promise.resolve();

const getOpenDocumentId = () =>
  navigationRef.getCurrentRoute()?.params?.documentId;

async function editFirstBlock(transaction, documentId) {
  const base = (await loadDocument(transaction, documentId))?.blocks.find(
    ({type}) => INLINE_TEXT_TYPES.has(type),
  );
  const draft = {
    ...base,
    content: {
      ...base.content,
      text: `${base.content.text} Added on this device.`,
    },
  };
  await saveDrafts(transaction, {documentId, blocks: [{base, draft}]});
}

/** Edits the open document from another device. Go offline first to make a conflict by hand. */
export function SecondDeviceSection({store}) {
  const {database, services} = getEnv(store);
  const [status, setStatus] = useState('Edits apply to the open document.');

  const editRemotely = label =>
    playSecondDevice(services.syncStore, records =>
      DOCUMENT_EDITS[label](selectDocument(records, getOpenDocumentId())),
    );

  const actions = {
    'Create a document': () =>
      playSecondDevice(services.syncStore, buildNewDocument),
    ...Object.fromEntries(
      Object.keys(DOCUMENT_EDITS).map(label => [
        label,
        () => editRemotely(label),
      ]),
    ),
    'Make a conflict': async () => {
      await editRemotely('Edit the first block');
      await database.write(transaction =>
        editFirstBlock(transaction, getOpenDocumentId()),
      );
    },
  };

  async function runAction(label) {
    setStatus(`Working: ${label}…`);
    try {
      await store.sync.syncNow();
      await actions[label]();
      await store.sync.syncNow();
      setStatus(`Done: ${label}`);
    } catch (error) {
      setStatus(`Failed: ${error.message}`);
    }
  }

  return (
    <PanelSection title="Second device">
      {Object.keys(actions).map(label => (
        <PanelButton
          key={label}
          label={label}
          onPress={() => {
            queueTail = queueTail.then(() => runAction(label));
          }}
        />
      ))}
      <p role="status">{status}</p>
    </PanelSection>
  );
}
