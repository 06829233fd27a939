import {useTranslation} from 'react-i18next';
import {Card} from '../controls/card';
import {Row} from '../controls/row';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';

export function RemoveExamplesRow({exampleCount}) {
  const {t} = useTranslation();
  const {billing, toast} = useStore();
  const runAction = useSafeAction();

  async function removeExamples() {
    await billing.removeExamples();
    toast.show({message: t('billing.examplesRemoved')});
  }

  return (
    <Card>
      <Row
        icon="trash-2"
        title={t('billing.removeExamples')}
        subtitle={t('billing.removeExamplesDetail', {count: exampleCount})}
        onPress={() => runAction(removeExamples)}
      />
    </Card>
  );
}
