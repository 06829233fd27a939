import {useTranslation} from 'react-i18next';
import {countCharacters, MAX_TITLE_LENGTH} from '../../utils/limits';
import {useStore} from '../hooks/use_store';
import {UrlFormSheet} from './url_form_sheet';

/** Resolves with {link, isNew}. */
export function AddLinkSheet() {
  const {t} = useTranslation();
  const {links} = useStore();
  return (
    <UrlFormSheet
      title={t('links.add')}
      labelTitle={t('links.form.title')}
      findLabelError={label =>
        countCharacters(label) > MAX_TITLE_LENGTH &&
        t('links.form.titleTooLong', {max: MAX_TITLE_LENGTH})
      }
      onSubmit={({url, label}) => links.addLink({url, title: label})}
    />
  );
}
