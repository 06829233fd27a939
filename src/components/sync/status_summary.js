import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {useAnnouncement} from '../hooks/use_announcement';
import {createStyles} from '../hooks/use_theme';
import {STATUS_STYLES} from './status_styles';

export function StatusSummary({status}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {icon, color} = STATUS_STYLES[status];
  const label = t(`sync.status.${status}.label`);
  useAnnouncement(label);
  return (
    <View style={styles.summary} aria-live="polite">
      <View style={[styles.badge, styles[color]]}>
        <Icon name={icon} size={40} strokeWidth={1.6} color={color} />
      </View>
      <Text variant="heading1" role="heading" style={styles.text}>
        {label}
      </Text>
      <Text
        variant="rowLabel"
        color="textSecondary"
        style={[styles.text, styles.detail]}>
        {t(`sync.status.${status}.detail`)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  summary: {alignItems: 'center', gap: 8, paddingTop: 12},
  badge: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
  },
  accent: {backgroundColor: colors.accentSoft},
  danger: {backgroundColor: colors.dangerSoft},
  success: {backgroundColor: colors.cardTints[2]},
  text: {textAlign: 'center', maxWidth: 440},
  // Two lines, so that the buttons stay in place between "Syncing" and "Synced".
  detail: {minHeight: 42},
}));
