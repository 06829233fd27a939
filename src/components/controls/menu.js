import {useServices} from '../hooks/use_services';

/**
 * The platform's own menu around `children`. An action is
 * `{id, title, icon, onPress, isDestructive?, isSelected?, isDisabled?, actions?}`.
 * Without `opensOnLongPress` the menu is the button, so its child is a plain View.
 */
export function Menu(props) {
  const {Menu: PlatformMenu} = useServices().components;
  return <PlatformMenu {...props} />;
}
