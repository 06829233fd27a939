import {observer} from 'mobx-react';
import {useEffect, useId} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SCREEN_PADDING} from '../../theme/tokens';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {createStyles} from '../hooks/use_theme';
import {Text} from './text';
import {Touchable} from './touchable';

// Clears the tab bar and the keyboard toolbar.
const BOTTOM_OFFSET = 68;

/** Shows the current toast. A sheet has its own host, since it covers the app's. */
export const ToastHost = observer(function ToastHost() {
  const {toast} = useStore();
  const runAction = useSafeAction();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const hostId = useId();
  const current = toast.topHostId === hostId ? toast.current : null;

  useEffect(() => {
    toast.addHost(hostId);
    return () => toast.removeHost(hostId);
  }, [toast, hostId]);

  useEffect(() => {
    if (current) {
      AccessibilityInfo.announceForAccessibility(current.message);
    }
  }, [current]);

  function runToastAction() {
    toast.dismiss();
    runAction(current.action.onPress);
  }

  return (
    current && (
      <KeyboardStickyView
        offset={{opened: bottom}}
        style={[styles.host, {bottom: bottom + BOTTOM_OFFSET}]}>
        <Animated.View entering={FadeIn.duration(160)} style={styles.toast}>
          <View style={styles.message}>
            <Text
              variant="rowLabel"
              color="background"
              role="alert"
              style={styles.text}>
              {current.message}
            </Text>
          </View>
          {current.action && (
            <Touchable onPress={runToastAction} style={styles.action}>
              <Text variant="sectionTitle" color="background">
                {current.action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      </KeyboardStickyView>
    )
  );
});

const useStyles = createStyles(({colors}) => ({
  host: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 50,
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)',
  },
  message: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: {fontSize: 15},
  action: {maxWidth: '45%', justifyContent: 'center', paddingHorizontal: 16},
}));
