import {useTranslation} from 'react-i18next';
import {parseUrl} from '../../utils/urls';
import {useOpenUrl} from '../hooks/use_open_url';
import {EmbedCard} from './embed_card';

const CARD_STYLES = {
  doc: {icon: 'file-text', tintIndex: 3},
  sheet: {icon: 'sheet', tintIndex: 2},
  driveFolder: {icon: 'folder', tintIndex: 0},
  video: {icon: 'play', tintIndex: 5},
  page: {icon: 'globe', tintIndex: 4},
};

export function WebCardBlock({block, onLongPress}) {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const {url, kind, text: label} = block.content;
  const host = parseUrl(url)?.host.replace(/^www\./, '');
  const kindName = t(`blocks.webCard.kinds.${kind}`);
  const details =
    {video: `${kindName} · ${host}`, page: host}[kind] ?? kindName;
  return (
    <EmbedCard
      {...CARD_STYLES[kind]}
      role="link"
      title={label || kindName}
      subtitle={label ? details : url.replace(/^https?:\/\/(www\.)?/, '')}
      trailingIcon="arrow-up-right"
      onPress={() => openUrl(url)}
      onLongPress={onLongPress}
    />
  );
}
