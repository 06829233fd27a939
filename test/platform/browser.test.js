import InAppBrowser from 'react-native-inappbrowser-reborn';
import {browser} from '../../src/platform/browser';

jest.mock('react-native-inappbrowser-reborn', () => ({
  open: jest.fn(),
  openAuth: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('opens a web URL', async () => {
  await browser.openUrl('https://example.org');
  expect(InAppBrowser.open).toHaveBeenCalledWith('https://example.org');
});

test.each(['file:///a.txt', 'tel:123', 'example.org'])(
  'refuses %s',
  async url => {
    await expect(browser.openUrl(url)).rejects.toThrow('http or https');
    expect(InAppBrowser.open).not.toHaveBeenCalled();
  },
);

test.each([
  [
    {type: 'success', url: 'app:/done'},
    {type: 'success', url: 'app:/done'},
  ],
  [{type: 'cancel'}, {type: 'cancel'}],
  [{type: 'dismiss'}, {type: 'cancel'}],
])('openAuth maps %j to %j', async (result, expected) => {
  InAppBrowser.openAuth.mockResolvedValue(result);
  expect(await browser.openAuth('https://example.org', 'app:/done')).toEqual(
    expected,
  );
});
