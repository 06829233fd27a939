import {useLayoutEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ActionSheet, {ScrollView, useSheetRef} from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {RADIUS, SCREEN_PADDING} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {ToastHost} from '../controls/toast_host';
import {useKeyCommand, useKeyCommandBarrier} from '../hooks/use_key_command';
import {createStyles, useTheme} from '../hooks/use_theme';

const BACKDROP_OPACITIES = {light: 0.4, dark: 0.65};

/** Returns `closeSheet(result?)`. An object passed as `result` resolves showSheet. */
export function useCloseSheet() {
  const sheetRef = useSheetRef();
  return result => sheetRef.current.hide(result);
}

/**
 * The frame of every sheet: a handle, a title and Close. `header` and `footer`
 * stay around the scrolling `children`. Pass `isScrollable={false}` to bring your own list.
 * `onRequestClose()` may return false to keep the sheet open. Other props reach ActionSheet.
 */
export function Sheet({
  title,
  header,
  footer,
  isScrollable = true,
  onRequestClose,
  children,
  ...props
}) {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const isMotionReduced = useReducedMotion();

  // ActionSheet keeps the first onRequestClose that it was given, hence the ref.
  const onRequestCloseRef = useRef(null);
  useLayoutEffect(() => {
    onRequestCloseRef.current = onRequestClose;
  });
  const canClose = () => onRequestCloseRef.current?.() ?? true;

  function requestClose() {
    if (canClose()) {
      closeSheet();
    }
  }

  useKeyCommandBarrier();
  useKeyCommand('escape', requestClose);

  return (
    <ActionSheet
      gestureEnabled
      animated={!isMotionReduced}
      defaultOverlayOpacity={BACKDROP_OPACITIES[scheme]}
      containerStyle={styles.container}
      indicatorStyle={styles.handle}
      backdropProps={{accessible: false, focusable: false, 'aria-hidden': true}}
      ExtraOverlayComponent={<ToastHost />}
      onRequestClose={canClose}
      {...props}>
      <View style={styles.titleRow} onAccessibilityEscape={requestClose}>
        <Text
          variant="heading1"
          role="heading"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="x"
          size={20}
          color="textSecondary"
          label={t('common.close')}
          onPress={requestClose}
        />
      </View>
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </ActionSheet>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {
    maxWidth: 560,
    boxShadow: `0 0 0 1px ${colors.border}`,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    width: 36,
    height: 5,
    marginTop: 8,
    marginBottom: 0,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_PADDING,
    paddingRight: 8,
    paddingVertical: 6,
  },
  title: {flex: 1},
  header: {paddingHorizontal: SCREEN_PADDING, paddingBottom: 12},
  footer: {paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 12},
  content: {
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING,
  },
}));
