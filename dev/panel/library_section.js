import {useState} from 'react';
import {loadLargeLibrary} from '../samples/large_library';
import {loadSampleLibrary} from '../samples/sample_library';
import {PanelButton} from './panel_button';
import {PanelSection} from './panel_section';

const LOADERS = {
  'Sample library': loadSampleLibrary,
  '10,000 documents': loadLargeLibrary,
  '10,000 in one folder': store =>
    loadLargeLibrary(store, {isSingleFolder: true}),
};

export function LibrarySection({store}) {
  const [status, setStatus] = useState('');

  async function runLoader(label) {
    setStatus(`Adding: ${label}…`);
    try {
      await LOADERS[label](store);
      setStatus(`Added: ${label}`);
    } catch (error) {
      setStatus(`Failed: ${error.message}`);
    }
  }

  return (
    <PanelSection title="Library">
      {Object.keys(LOADERS).map(label => (
        <PanelButton
          key={label}
          label={label}
          onPress={() => runLoader(label)}
        />
      ))}
      {status && <p role="status">{status}</p>}
    </PanelSection>
  );
}
