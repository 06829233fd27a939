import {requireNativeModule} from 'expo';
import {Linking, Platform} from 'react-native';
import {createBilling} from '../../src/platform/billing';

jest.mock('expo', () => ({requireNativeModule: jest.fn()}));

test('manageSubscription opens the store of the platform', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await createBilling().manageSubscription();
  const [url] = openUrl.mock.lastCall;
  expect(new URL(url).host).toBe(
    Platform.select({ios: 'apps.apple.com', android: 'play.google.com'}),
  );
});

test('subscribe reports purchase updates until it is cancelled', () => {
  const subscription = {remove: jest.fn()};
  const addListener = jest.fn(() => subscription);
  requireNativeModule.mockReturnValue({addListener});
  const listener = jest.fn();

  const unsubscribe = createBilling().subscribe(listener);
  const [eventName, emitEvent] = addListener.mock.lastCall;
  emitEvent({responseCode: 0});
  unsubscribe();

  expect(eventName).toBe('onPurchasesUpdated');
  expect(listener).toHaveBeenCalledTimes(1);
  expect(subscription.remove).toHaveBeenCalled();
});
