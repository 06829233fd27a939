import Share from 'react-native-share';
import {share} from '../../src/platform/share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {path: '/cache/50% done.pdf', mime: 'application/pdf'};

test('shares an encoded file URL', async () => {
  Share.open.mockResolvedValue({success: true});
  expect(await share.shareFile(FILE)).toBe(true);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/50%25%20done.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('returns false when the share sheet is dismissed', async () => {
  Share.open.mockResolvedValue({success: false, dismissedAction: true});
  expect(await share.shareFile(FILE)).toBe(false);
});
