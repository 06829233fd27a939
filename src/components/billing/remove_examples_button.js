import {useTranslation} from 'react-i18next';
import {Button} from '../controls/button';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';

export function RemoveExamplesButton() {
  const {t} = useTranslation();
  const {billing, toast} = useStore();
  const runAction = useSafeAction();

  async function removeExamples() {
    await billing.removeExamples();
    toast.show({message: t('billing.examplesRemoved')});
  }

  return (
    <Button
      variant="plain"
      label={t('billing.removeExamples')}
      onPress={() => runAction(removeExamples)}
    />
  );
}
