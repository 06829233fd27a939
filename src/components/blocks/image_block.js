import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {MIN_TOUCH_TARGET, RADIUS, TYPOGRAPHY} from '../../theme/tokens';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {createStyles} from '../hooks/use_theme';
import {scaleTypography, useBlockScale} from './block_scale';
import {MissingAttachment} from './missing_attachment';
import {useAttachment} from './use_attachment';
import {useImageSize} from './use_image_size';
import {useMaxPictureHeight} from './use_max_picture_height';

const PLACEHOLDER_SIZE = {width: 1200, height: 800};

export function ImageBlock({block, onLongPress}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const scale = useBlockScale();
  const maxHeight = useMaxPictureHeight();
  const {attachmentId, text: caption} = block.content;
  const {attachment, isMissing} = useAttachment(attachmentId);
  const {width, height} =
    useImageSize(block.content, attachment?.uri) ?? PLACEHOLDER_SIZE;
  const [unreadableId, setUnreadableId] = useState(null);
  const label = caption || t('blocks.image.label');

  if (isMissing || unreadableId === attachmentId) {
    return (
      <MissingAttachment
        icon="image-off"
        title={label}
        reason={isMissing ? 'missing' : 'unreadable'}
        onLongPress={onLongPress}
      />
    );
  }
  const aspectRatio = width / height;
  const maxWidth = Math.max(
    MIN_TOUCH_TARGET,
    Math.min(width, maxHeight * aspectRatio),
  );
  return (
    <View style={styles.figure}>
      <Touchable
        aria-label={label}
        accessibilityHint={t('blocks.image.openHint')}
        onPress={() =>
          navigation.navigate('ImageViewer', {
            attachmentId,
            caption,
            aspectRatio,
          })
        }
        onLongPress={onLongPress}
        style={[styles.frame, {aspectRatio, maxWidth, maxHeight}]}>
        {attachment && (
          <Image
            source={{uri: attachment.uri}}
            resizeMode="contain"
            resizeMethod="resize"
            accessibilityIgnoresInvertColors
            onError={() => setUnreadableId(attachmentId)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      {Boolean(caption) && (
        <Text
          variant="secondary"
          color="textSecondary"
          aria-hidden
          style={[
            styles.caption,
            scaleTypography(TYPOGRAPHY.secondary, scale),
          ]}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  figure: {alignItems: 'center', gap: 6},
  frame: {
    width: '100%',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  caption: {textAlign: 'center'},
}));
