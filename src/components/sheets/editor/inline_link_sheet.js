import {useTranslation} from 'react-i18next';
import {UrlFormSheet} from '../url_form_sheet';

/** Adds a link in text, or edits the one with `url`. Resolves with {label, url}. */
export function InlineLinkSheet({label, url}) {
  const {t} = useTranslation();
  return (
    <UrlFormSheet
      title={t(url ? 'editor.link.editTitle' : 'editor.link.title')}
      labelTitle={t('editor.link.label')}
      submitLabel={t(url ? 'common.save' : 'common.add')}
      initialUrl={url}
      initialLabel={label}
      onSubmit={link => link}
    />
  );
}
