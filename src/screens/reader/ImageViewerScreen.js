import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAttachment} from '../../components/blocks/use_attachment';
import {EmptyState} from '../../components/controls/empty_state';
import {IconButton} from '../../components/controls/icon_button';
import {Text} from '../../components/controls/text';
import {useKeyCommand} from '../../components/hooks/use_key_command';
import {DarkScreen} from '../../components/reader/dark_screen';
import {ZoomableImage} from '../../components/reader/zoomable_image';
import {PALETTES, RADIUS, SCREEN_PADDING} from '../../theme/tokens';

const OVERLAY_COLOR = `${PALETTES.dark.background}CC`;

export function ImageViewerScreen({navigation, route}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {attachmentId, caption, aspectRatio} = route.params;
  const {attachment, isMissing} = useAttachment(attachmentId);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const isShown = Boolean(attachment) && !isUnreadable;
  const reason = isMissing ? 'missing' : 'unreadable';
  const closeViewer = () => navigation.goBack();
  useKeyCommand('escape', closeViewer, useIsFocused());

  return (
    <DarkScreen onAccessibilityEscape={closeViewer}>
      {isShown && (
        <ZoomableImage
          uri={attachment.uri}
          label={caption || t('blocks.image.label')}
          aspectRatio={aspectRatio}
          isZoomed={isZoomed}
          onZoomChange={setIsZoomed}
          onDismiss={closeViewer}
          onError={() => setIsUnreadable(true)}
        />
      )}
      {(isMissing || isUnreadable) && (
        <EmptyState
          icon="image-off"
          title={t(`blocks.attachment.${reason}`)}
          message={t(`blocks.attachment.${reason}Detail`)}
        />
      )}
      <View
        style={[
          styles.buttons,
          {top: insets.top + 8, right: insets.right + 12},
        ]}>
        {isShown && (
          <IconButton
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            label={t(isZoomed ? 'blocks.image.zoomOut' : 'blocks.image.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
            style={styles.button}
          />
        )}
        <IconButton
          icon="x"
          label={t('common.close')}
          onPress={closeViewer}
          style={styles.button}
        />
      </View>
      {Boolean(caption) && !isZoomed && (
        <Text
          variant="rowLabel"
          numberOfLines={4}
          aria-hidden
          style={[styles.caption, {paddingBottom: insets.bottom + 20}]}>
          {caption}
        </Text>
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  buttons: {position: 'absolute', flexDirection: 'row', gap: 8},
  button: {borderRadius: RADIUS.pill, backgroundColor: OVERLAY_COLOR},
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: SCREEN_PADDING,
    textAlign: 'center',
    backgroundColor: OVERLAY_COLOR,
  },
});
