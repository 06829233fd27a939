import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/button';
import {Card} from '../../components/controls/card';
import {SectionHeader} from '../../components/controls/section_header';
import {Text} from '../../components/controls/text';
import {ToggleRow} from '../../components/controls/toggle_row';
import {useSafeAction} from '../../components/hooks/use_safe_action';
import {useStore} from '../../components/hooks/use_store';
import {useWideLayout} from '../../components/hooks/use_wide_layout';
import {AppMark} from '../../components/illustrations/app_mark';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';
import {ProfileFields} from '../../components/profile/profile_fields';
import {ThemePicker} from '../../components/profile/theme_picker';
import {FREE_DOCUMENT_LIMIT} from '../../utils/limits';
import {findNameProblem} from '../../utils/profile_name';

export function OnboardingScreen() {
  const {t} = useTranslation();
  const store = useStore();
  const runAction = useSafeAction();
  const isWide = useWideLayout();
  const nameInputRef = useRef(null);
  const [name, setName] = useState('');
  const [addsExamples, setAddsExamples] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const nameProblem = findNameProblem(name);

  async function finishOnboarding() {
    setHasSubmitted(true);
    if (nameProblem) {
      // On a small window, the field and its error are out of view.
      nameInputRef.current.focus();
      return;
    }
    setIsBusy(true);
    if (addsExamples) {
      const {addExampleDocuments} = require('../../stores/example_documents');
      await runAction(
        () => addExampleDocuments(store, t),
        t('onboarding.examplesFailed'),
      );
      setAddsExamples(false);
    }
    await runAction(() => store.settings.completeOnboarding(name.trim()));
    setIsBusy(false);
  }

  return (
    <Screen>
      <ScrollContent
        bottomPadding={16}
        style={[styles.content, isWide && styles.wideContent]}>
        <AppMark size={58} />
        <Text
          variant="screenTitle"
          role="heading"

          style={styles.title}>
          {t('onboarding.title')}
        </Text>
        <Text variant="rowLabel" color="textSecondary" style={styles.subtitle}>
          {t('onboarding.subtitle')}
        </Text>
        <ProfileFields
          name={name}
          nameProblem={hasSubmitted || name.trim() ? nameProblem : null}
          nameInputRef={nameInputRef}
          onChangeName={setName}
        />
        <SectionHeader title={t('profile.theme')} />
        <ThemePicker />
        <Card style={styles.examples}>
          <ToggleRow
            title={t('onboarding.addExamples')}
            subtitle={t('onboarding.addExamplesDetail', {
              limit: FREE_DOCUMENT_LIMIT,
            })}
            isOn={addsExamples}
            onChange={setAddsExamples}
          />
        </Card>
        {!isWide && <View style={styles.spacer} />}
        <Button
          label={t('onboarding.start')}
          isBusy={isBusy}
          onPress={finishOnboarding}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {maxWidth: 480, paddingTop: 24},
  wideContent: {justifyContent: 'center'},
  title: {marginTop: 18},
  subtitle: {marginTop: 4, marginBottom: 26},
  examples: {marginTop: 20, marginBottom: 28},
  spacer: {flexGrow: 1},
});
