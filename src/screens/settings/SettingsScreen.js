import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SubscriptionSection} from '../../components/billing/subscription_section';
import {CalendarSettingsRow} from '../../components/calendar/calendar_settings_row';
import {Avatar} from '../../components/controls/avatar';
import {Card} from '../../components/controls/card';
import {Row} from '../../components/controls/row';
import {SectionHeader} from '../../components/controls/section_header';
import {Text} from '../../components/controls/text';
import {CardShapePicker} from '../../components/favorites/card_shape_picker';
import {ScreenHeader} from '../../components/header/screen_header';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {ThemePicker} from '../../components/profile/theme_picker';
import {SyncSettingsRow} from '../../components/sync/sync_settings_row';
import {LANGUAGES} from '../../i18n/languages';
import {BackupSettingsRow} from '../backup/BackupSettingsRow';

export const SettingsScreen = observer(function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const {name, language} = useStore().settings;
  return (
    <Screen>
      <ScreenHeader isInSidebar title={t('common.settings')} />
      <ScrollContent>
        <Card style={styles.profile}>
          <Row
            leading={<Avatar size={48} />}
            aria-label={`${name}, ${t('settings.profileDetail')}`}
            title={name}
            subtitle={t('settings.profileDetail')}
            hasChevron
            onPress={() => navigation.navigate('Profile')}
          />
        </Card>
        <SectionHeader title={t('settings.appearance')} />
        <View style={styles.appearance}>
          <ThemePicker />
          <View style={styles.cardShape}>
            <Text variant="label" color="textSecondary" aria-hidden>
              {t('library.favorites.shapeLabel')}
            </Text>
            <CardShapePicker />
          </View>
          <Card>
            <Row
              icon="languages"
              title={t('settings.language')}
              value={
                language
                  ? LANGUAGES[language].name
                  : t('settings.deviceLanguage')
              }
              hasChevron
              onPress={() => navigation.navigate('Language')}
            />
          </Card>
        </View>
        <SectionHeader title={t('settings.documents')} />
        <Card>
          <SyncSettingsRow />
          <CalendarSettingsRow />
          <BackupSettingsRow />
        </Card>
        <SubscriptionSection />
      </ScrollContent>
    </Screen>
  );
});

const styles = StyleSheet.create({
  profile: {marginTop: 4},
  appearance: {gap: 12},
  cardShape: {gap: 6},
});
