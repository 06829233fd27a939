// The entry point of a debug build on a phone: the native services with the fake store.
import {registerRootComponent} from 'expo';
import {DevSettings} from 'react-native';
import {createApp} from '../../src/createApp';
import {createNativeServices} from '../../src/platform/native_services';
import {STORE_BEHAVIORS, STORE_EVENTS} from '../billing_scenarios';
import {createPersistentBilling} from '../persistent_billing';

async function createDeviceServices() {
  const services = createNativeServices();
  const billing = await createPersistentBilling(services.settingsStorage);
  for (const [label, applyScenario] of Object.entries({
    ...STORE_EVENTS,
    ...STORE_BEHAVIORS,
  })) {
    DevSettings.addMenuItem(`Store: ${label}`, () => applyScenario(billing));
  }
  return {...services, billing};
}

registerRootComponent(createApp(createDeviceServices));
