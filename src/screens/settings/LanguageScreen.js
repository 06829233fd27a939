import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/controls/card';
import {Icon} from '../../components/controls/icon';
import {Row} from '../../components/controls/row';
import {ScreenHeader} from '../../components/header/screen_header';
import {useSafeAction} from '../../components/hooks/use_safe_action';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {LANGUAGES} from '../../i18n/languages';

export const LanguageScreen = observer(function LanguageScreen() {
  const {t} = useTranslation();
  const {settings} = useStore();
  const runAction = useSafeAction();

  function renderOption(language, title) {
    const isSelected = settings.language === language;
    return (
      <Row
        key={title}
        role="radio"
        aria-checked={isSelected}
        accessibilityLanguage={language ?? undefined}
        title={title}
        trailing={
          isSelected && (
            <Icon name="check" size={20} strokeWidth={2.4} color="accent" />
          )
        }
        onPress={() => runAction(() => settings.setLanguage(language))}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.language')} />
      <ScrollContent style={styles.content}>
        <Card>{renderOption(null, t('settings.deviceLanguage'))}</Card>
        <Card>
          {Object.entries(LANGUAGES).map(([language, {name}]) =>
            renderOption(language, name),
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
});

const styles = StyleSheet.create({content: {gap: 16, paddingTop: 4}});
