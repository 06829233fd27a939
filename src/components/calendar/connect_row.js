import {ActivityIndicator} from 'react-native';
import {IconTile} from '../controls/icon_tile';
import {Row} from '../controls/row';
import {useTheme} from '../hooks/use_theme';

export const PROVIDER_ICONS = {device: 'smartphone', google: 'calendar-days'};

/** A row that starts a connection. Other props are a Row's. */
export function ConnectRow({icon, isBusy = false, ...props}) {
  const {colors} = useTheme();
  return (
    <Row
      leading={<IconTile icon={icon} tint={colors.accentSoft} color="accent" />}
      aria-busy={isBusy}
      trailing={isBusy && <ActivityIndicator color={colors.accent} />}
      hasChevron={!isBusy}
      {...props}
    />
  );
}
