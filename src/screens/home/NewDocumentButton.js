import {View} from 'react-native';
import {Button} from '../../components/controls/button';
import {IconButton} from '../../components/controls/icon_button';
import {useBottomInset} from '../../components/hooks/use_bottom_inset';
import {useLargeText} from '../../components/hooks/use_text_size';
import {createStyles} from '../../components/hooks/use_theme';
import {CONTENT_COLUMN, RADIUS} from '../../theme/tokens';

const MARGIN = 16;

/** The height at the end of Home's content that keeps its last row clear of the button. */
export const NEW_DOCUMENT_BUTTON_CLEARANCE = 92;

/** Home's floating button. With large text its label would cover the list, so it has only its icon. */
export function NewDocumentButton({label, icon, onPress}) {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const bottom = useBottomInset() + MARGIN;
  return (
    <View style={[styles.area, {bottom}]}>
      {isLargeText ? (
        <IconButton
          icon={icon}
          size={28}
          color="onAccent"
          label={label}
          onPress={onPress}
          style={[styles.button, styles.roundButton]}
        />
      ) : (
        <Button
          icon={icon}
          label={label}
          onPress={onPress}
          style={[styles.button, styles.labeledButton]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  area: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: {boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)'},
  labeledButton: {maxWidth: '100%', paddingHorizontal: 20},
  roundButton: {
    width: 64,
    height: 64,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
