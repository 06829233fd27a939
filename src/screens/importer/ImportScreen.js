import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenHeader} from '../../components/header/screen_header';
import {useDocumentLimit} from '../../components/hooks/use_document_limit';
import {useLiveQuery} from '../../components/hooks/use_live_query';
import {useStore} from '../../components/hooks/use_store';
import {ChoiceStep} from '../../components/importer/choice_step';
import {ProgressStep} from '../../components/importer/progress_step';
import {ResultStep} from '../../components/importer/result_step';
import {ReviewStep} from '../../components/importer/review_step';
import {StartStep} from '../../components/importer/start_step';
import {navigationRef} from '../../components/layout/navigation_ref';
import {Screen} from '../../components/layout/screen';

export const ImportScreen = observer(function ImportScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {billing, importer, toast} = useStore();
  const runWithinLimit = useDocumentLimit();
  const [isChoiceRequested, setIsChoiceRequested] = useState(false);
  const freeSlots = useLiveQuery(importer.countFreeSlots, ['document']);
  // While the count is unknown, the import itself enforces the limit.
  const freeSlotCount = billing.isSubscribed
    ? Infinity
    : (freeSlots.data ?? Infinity);
  const isChoosing =
    isChoiceRequested &&
    importer.status === 'reviewing' &&
    Number.isFinite(freeSlotCount);

  usePreventRemove(isChoosing, () => setIsChoiceRequested(false));
  useEffect(() => () => importer.reset(), [importer]);

  // The import continues when the user leaves, and then reports in a toast.
  function reportInBackground() {
    const {result, failure} = importer;
    if (!navigation.isFocused() && (result || failure)) {
      toast.show({
        message: result
          ? t('importer.result.heading', {count: result.documentIds.length})
          : t('importer.failure.title'),
        action: {
          label: t('importer.result.details'),
          onPress: () =>
            navigationRef.navigate('Import', undefined, {pop: true}),
        },
      });
    }
  }

  async function importNotes(notes) {
    setIsChoiceRequested(false);
    await runWithinLimit(() => importer.importNotes(notes));
    reportInBackground();
  }

  function renderStep() {
    switch (importer.status) {
      case 'reading':
      case 'importing':
        return <ProgressStep />;
      case 'finished':
        return <ResultStep result={importer.result} />;
      case 'reviewing':
        return isChoosing ? (
          <ChoiceStep
            notes={importer.activeNotes}
            maxCount={freeSlotCount}
            onImport={importNotes}
          />
        ) : (
          <ReviewStep
            plan={importer.plan}
            freeSlotCount={freeSlotCount}
            onImport={importNotes}
            onChoose={() => setIsChoiceRequested(true)}
          />
        );
      default:
        return <StartStep />;
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(isChoosing ? 'importer.choice.title' : 'importer.title')}
      />
      {renderStep()}
    </Screen>
  );
});
