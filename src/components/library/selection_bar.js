import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useBottomInset} from '../hooks/use_bottom_inset';
import {createStyles} from '../hooks/use_theme';

const BUTTONS = [
  {
    actionName: 'move',
    labelKey: 'library.actions.move',
    icon: 'folder-input',
    color: 'text',
  },
  {
    actionName: 'editTags',
    labelKey: 'library.actions.tags',
    icon: 'tag',
    color: 'text',
  },
  {
    actionName: 'moveToTrash',
    labelKey: 'library.actions.delete',
    icon: 'trash-2',
    color: 'danger',
  },
];

/** Applies `actions`, the result of useDocumentActions, to the selected documents. */
export function SelectionBar({selection, actions}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomInset();

  async function applyAction(actionName) {
    if (await actions[actionName]([...selection.ids].map(id => ({id})))) {
      selection.endSelection();
    }
  }

  return (
    <View role="toolbar" style={[styles.bar, {paddingBottom}]}>
      {BUTTONS.map(({actionName, labelKey, icon, color}) => (
        <Touchable
          key={actionName}
          disabled={selection.ids.size === 0}
          onPress={() => applyAction(actionName)}
          style={styles.button}>
          <Icon name={icon} size={19} color={color} />
          <Text variant="label" color={color} style={styles.label}>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: 200,
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 7,
    padding: 4,
  },
  label: {textAlign: 'center'},
}));
