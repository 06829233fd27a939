import {MenuView} from '@react-native-menu/menu';
import {Platform, View} from 'react-native';
import {useTheme} from '../components/hooks/use_theme';
import {MENU_SYMBOLS} from './menu_symbols';

// An action's native id is its index path, since ids can repeat across submenus.
function buildNativeActions(actions, colors, parentPath = []) {
  return actions.map((action, index) => {
    const path = [...parentPath, index];
    return {
      id: path.join('.'),
      title: action.title,
      image: Platform.OS === 'ios' ? MENU_SYMBOLS[action.icon] : undefined,
      imageColor: action.isDestructive ? colors.danger : colors.text,
      state: action.isSelected ? 'on' : undefined,
      attributes: {
        destructive: Boolean(action.isDestructive),
        disabled: Boolean(action.isDisabled),
      },
      subactions:
        action.actions && buildNativeActions(action.actions, colors, path),
    };
  });
}

const findAction = (actions, nativeId) =>
  nativeId
    .split('.')
    .reduce((parent, index) => parent?.actions?.[index], {actions});

export function Menu({
  title,
  actions,
  accessibilityLabel,
  opensOnLongPress = false,
  style,
  children,
}) {
  const {colors} = useTheme();
  return (
    <MenuView
      title={title}
      actions={buildNativeActions(actions, colors)}
      shouldOpenOnLongPress={opensOnLongPress}
      // Android also reports the item that opens a submenu, which has no handler.
      onPressAction={({nativeEvent}) =>
        findAction(actions, nativeEvent.event)?.onPress?.()
      }
      style={style}>
      {opensOnLongPress ? (
        children
      ) : (
        <View accessible role="button" aria-label={accessibilityLabel}>
          {children}
        </View>
      )}
    </MenuView>
  );
}
