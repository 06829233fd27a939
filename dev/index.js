import {registerRootComponent} from 'expo';
import {createApp} from '../src/createApp';
import {AutomationBridge} from './automation_bridge';
import {DeveloperPanel} from './panel/developer_panel';
import {createPreviewServices} from './preview_services';
import {SingleTabGate} from './single_tab_gate';

const App = createApp(createPreviewServices);

function Preview() {
  return (
    <SingleTabGate>
      <App>
        <AutomationBridge />
        <DeveloperPanel />
      </App>
    </SingleTabGate>
  );
}

registerRootComponent(Preview);
