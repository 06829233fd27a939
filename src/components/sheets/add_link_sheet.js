import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {countCharacters, MAX_TITLE_LENGTH} from '../../utils/limits';
import {normalizeUrl} from '../../utils/link_detection';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {Sheet, useCloseSheet} from './sheet';
import {useDiscardConfirmation} from './use_discard_confirmation';

/** Resolves with {link, isNew}. */
export function AddLinkSheet() {
  const {t} = useTranslation();
  const {links} = useStore();
  const closeSheet = useCloseSheet();
  const runAction = useSafeAction();
  const titleInput = useRef(null);
  const [address, setAddress] = useState('');
  const [title, setTitle] = useState('');
  const [addressError, setAddressError] = useState(null);
  const isTitleTooLong = countCharacters(title.trim()) > MAX_TITLE_LENGTH;
  const confirmClose = useDiscardConfirmation(
    Boolean(address.trim() || title.trim()),
  );

  function changeAddress(text) {
    setAddress(text);
    setAddressError(null);
  }

  async function submitLink() {
    const url = normalizeUrl(address.trim());
    if (!url) {
      setAddressError(
        t(address.trim() ? 'links.form.invalidUrl' : 'links.form.missingUrl'),
      );
    } else if (!isTitleTooLong) {
      await runAction(async () =>
        closeSheet(await links.addLink({url, title: title.trim()})),
      );
    }
  }

  return (
    <Sheet title={t('links.add')} onRequestClose={confirmClose}>
      <TextField
        showsLabel
        label={t('links.form.url')}
        placeholder={t('links.form.urlPlaceholder')}
        value={address}
        onChangeText={changeAddress}
        error={addressError}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => titleInput.current.focus()}
      />
      <TextField
        ref={titleInput}
        showsLabel
        label={t('links.form.title')}
        value={title}
        onChangeText={setTitle}
        error={
          isTitleTooLong &&
          t('links.form.titleTooLong', {max: MAX_TITLE_LENGTH})
        }
        enterKeyHint="done"
        onSubmitEditing={submitLink}
      />
      <Button label={t('common.add')} onPress={submitLink} />
    </Sheet>
  );
}
