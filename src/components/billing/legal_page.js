import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FREE_DOCUMENT_LIMIT, TRASH_RETENTION_DAYS} from '../../utils/limits';
import {Text} from '../controls/text';
import {ScreenHeader} from '../header/screen_header';
import {Screen} from '../layout/screen';
import {ScrollContent} from '../layout/scroll_content';

const VALUES = {
  limit: FREE_DOCUMENT_LIMIT,
  retentionDays: TRASH_RETENTION_DAYS,
};

/** Shows the `sections` of the strings under billing.<pageKey>, then `children`. */
export function LegalPage({pageKey, sections, children}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t(`billing.${pageKey}.title`)} />
      <ScrollContent style={styles.content}>
        {sections.map(section => (
          <View key={section} style={styles.section}>
            <Text variant="heading1" role="heading">
              {t(`billing.${pageKey}.${section}.title`)}
            </Text>
            <Text selectable>
              {t(`billing.${pageKey}.${section}.body`, VALUES)}
            </Text>
          </View>
        ))}
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 24, paddingTop: 12},
  section: {gap: 6},
});
