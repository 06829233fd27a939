import {useTranslation} from 'react-i18next';
import {getWebCardKind} from '../../../utils/web_cards';
import {UrlFormSheet} from '../url_form_sheet';

const createCardContent = ({url, label}) => ({
  url,
  kind: getWebCardKind(url) ?? 'page',
  text: label,
});

/** Adds a web card, or edits the one with `content`. Resolves with {url, kind, text}. */
export function WebCardSheet({content}) {
  const {t} = useTranslation();
  return (
    <UrlFormSheet
      title={t(
        content ? 'blocks.webCard.editTitle' : 'blocks.webCard.addTitle',
      )}
      labelTitle={t('blocks.webCard.label')}
      submitLabel={t(content ? 'common.save' : 'common.add')}
      initialUrl={content?.url}
      initialLabel={content?.text}
      onSubmit={createCardContent}
    />
  );
}
