import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/use_store';
import {EmbedCard} from './embed_card';

/** Stands in for an image or file that is not on this device. A press explains why. */
export function MissingAttachment({icon, title, onLongPress}) {
  const {t} = useTranslation();
  const {toast} = useStore();
  return (
    <EmbedCard
      icon={icon}
      title={title}
      subtitle={t('blocks.attachment.missing')}
      onPress={() =>
        toast.show({message: t('blocks.attachment.missingDetail')})
      }
      onLongPress={onLongPress}
    />
  );
}
