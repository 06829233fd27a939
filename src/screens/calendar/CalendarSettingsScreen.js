import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AccountSection} from '../../components/calendar/account_section';
import {Text} from '../../components/controls/text';
import {ScreenHeader} from '../../components/header/screen_header';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';

export function CalendarSettingsScreen() {
  const {t} = useTranslation();
  const {calendar} = useStore();
  return (
    <Screen>
      <ScreenHeader title={t('calendar.accounts.title')} />
      <ScrollContent>
        {calendar.providers.map(provider => (
          <AccountSection key={provider} provider={provider} />
        ))}
        <Text variant="secondary" color="textSecondary" style={styles.privacy}>
          {t('calendar.accounts.privacy')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({privacy: {marginTop: 16}});
