import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {normalizeUrl} from '../../../utils/link_detection';
import {Button} from '../../controls/button';
import {TextField} from '../../controls/text_field';
import {Sheet, useCloseSheet} from '../sheet';
import {useDiscardConfirmation} from '../use_discard_confirmation';

/** Resolves with the {label, url} of a link in text. */
export function InlineLinkSheet({label: initialLabel, url: initialAddress}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const labelInput = useRef(null);
  const [address, setAddress] = useState(initialAddress);
  const [label, setLabel] = useState(initialLabel);
  const [error, setError] = useState(null);
  const confirmClose = useDiscardConfirmation(
    address !== initialAddress || label !== initialLabel,
  );

  function changeAddress(text) {
    setAddress(text);
    setError(null);
  }

  function submitLink() {
    const url = normalizeUrl(address.trim());
    if (url) {
      closeSheet({label: label.trim(), url});
    } else {
      setError(
        t(address.trim() ? 'links.form.invalidUrl' : 'links.form.missingUrl'),
      );
    }
  }

  return (
    <Sheet title={t('editor.link.title')} onRequestClose={confirmClose}>
      <TextField
        showsLabel
        label={t('links.form.url')}
        placeholder={t('links.form.urlPlaceholder')}
        value={address}
        onChangeText={changeAddress}
        error={error}
        autoFocus={initialAddress === ''}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint={label ? 'done' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={label ? submitLink : () => labelInput.current.focus()}
      />
      <TextField
        ref={labelInput}
        showsLabel
        label={t('editor.link.label')}
        value={label}
        onChangeText={setLabel}
        autoFocus={initialAddress !== ''}
        enterKeyHint="done"
        onSubmitEditing={submitLink}
      />
      <Button label={t('common.add')} onPress={submitLink} />
    </Sheet>
  );
}
