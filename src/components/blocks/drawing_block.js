import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {RADIUS} from '../../theme/tokens';
import {Touchable} from '../controls/touchable';
import {CANVAS_COLOR} from '../drawing/palette';
import {StrokePaths} from '../drawing/stroke_paths';
import {createStyles} from '../hooks/use_theme';
import {useBlockScale} from './block_scale';
import {useMaxPictureHeight} from './use_max_picture_height';

/** Draws the stored vectors, so it stays sharp and does not depend on the PNG. */
export function DrawingBlock({block, onEdit, onLongPress}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {attachmentId, strokes, width, height} = block.content;
  const aspectRatio = width / height;
  const maxWidth = Math.min(
    width * useBlockScale(),
    useMaxPictureHeight() * aspectRatio,
  );
  return (
    <Touchable
      aria-label={t('blocks.drawing.title')}
      accessibilityHint={t(
        onEdit ? 'blocks.drawing.editHint' : 'blocks.image.openHint',
      )}
      onPress={
        onEdit ??
        (() => navigation.navigate('ImageViewer', {attachmentId, aspectRatio}))
      }
      onLongPress={onLongPress}
      style={styles.frame}>
      <View style={[styles.picture, {aspectRatio, maxWidth}]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <StrokePaths strokes={strokes} />
        </Svg>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  frame: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: CANVAS_COLOR,
  },
  picture: {width: '100%', pointerEvents: 'none'},
}));
