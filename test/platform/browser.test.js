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

test.each([
  ['https://example.org/счёт', 'https://example.org/%D1%81%D1%87%D1%91%D1%82'],
  ['https://münchen.de', 'https://m%C3%BCnchen.de'],
  ['https://example.org/?a[]=x|y', 'https://example.org/?a%5B%5D=x%7Cy'],
  ['https://example.org/50%/a%20b', 'https://example.org/50%25/a%20b'],
  ['https://example.org/#a#b', 'https://example.org/#a%23b'],
  ['http://[2001:db8::1]/a', 'http://[2001:db8::1]/a'],
])('opens %s as %s, which NSURL accepts', async (url, expected) => {
  await browser.openUrl(url);
  expect(InAppBrowser.open).toHaveBeenCalledWith(expected);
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
