import {View} from 'react-native';
import {Icon} from './icon';
import {ICON_TARGET_STYLE} from './icon_button';
import {Menu} from './menu';

/** An icon that opens a menu. `label` is what a screen reader says. */
export function MenuButton({icon = 'ellipsis', label, color, actions}) {
  return (
    <Menu accessibilityLabel={label} actions={actions}>
      <View style={ICON_TARGET_STYLE}>
        <Icon name={icon} color={color} />
      </View>
    </Menu>
  );
}
