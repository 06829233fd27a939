import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/use_store';
import {EmbedCard} from './embed_card';

/** Stands in for an image or file. `reason` is 'missing' or 'unreadable'; a press explains it. */
export function MissingAttachment({
  icon,
  title,
  reason = 'missing',
  onLongPress,
}) {
  const {t} = useTranslation();
  const {toast} = useStore();
  return (
    <EmbedCard
      icon={icon}
      title={title}
      subtitle={t(`blocks.attachment.${reason}`)}
      onPress={() =>
        toast.show({message: t(`blocks.attachment.${reason}Detail`)})
      }
      onLongPress={onLongPress}
    />
  );
}
