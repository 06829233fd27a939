import {renderHook} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {useAnnouncement} from '../../src/components/hooks/use_announcement';

test('each new message is announced once, and only on iOS', () => {
  const announce = jest.spyOn(
    AccessibilityInfo,
    'announceForAccessibilityWithOptions',
  );
  const {rerender} = renderHook(useAnnouncement, {initialProps: null});
  ['Enter a name.', 'Enter a name.', false, 'Too long.'].forEach(message =>
    rerender(message),
  );
  expect(announce.mock.calls.map(([message]) => message)).toEqual(
    Platform.select({ios: ['Enter a name.', 'Too long.'], android: []}),
  );
});
