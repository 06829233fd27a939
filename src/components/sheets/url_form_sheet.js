import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {normalizeUrl} from '../../utils/urls';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';
import {useSafeAction} from '../hooks/use_safe_action';
import {Sheet, useCloseSheet} from './sheet';
import {useDiscardConfirmation} from './use_discard_confirmation';

/**
 * A sheet with a web address and an optional label. `onSubmit({url, label})`
 * receives the normalized URL, and the sheet resolves with its result.
 * `findLabelError(label)` may return a message, which blocks the submission.
 */
export function UrlFormSheet({
  title,
  labelTitle,
  submitLabel,
  initialUrl = '',
  initialLabel = '',
  findLabelError,
  onSubmit,
}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const runAction = useSafeAction();
  const labelInputRef = useRef(null);
  const [address, setAddress] = useState(initialUrl);
  const [label, setLabel] = useState(initialLabel);
  const [addressError, setAddressError] = useState(null);
  const labelError = findLabelError?.(label.trim());
  const requestClose = useDiscardConfirmation(
    address.trim() !== initialUrl || label.trim() !== initialLabel.trim(),
  );

  function changeAddress(text) {
    setAddress(text);
    setAddressError(null);
  }

  async function submitForm() {
    const url = normalizeUrl(address.trim());
    if (!url) {
      setAddressError(
        t(address.trim() ? 'links.form.invalidUrl' : 'links.form.missingUrl'),
      );
    } else if (!labelError) {
      await runAction(async () =>
        closeSheet(await onSubmit({url, label: label.trim()})),
      );
    }
  }

  return (
    <Sheet title={title} onRequestClose={requestClose}>
      <TextField
        showsLabel
        label={t('links.form.url')}
        placeholder={t('links.form.urlPlaceholder')}
        value={address}
        onChangeText={changeAddress}
        error={addressError}
        autoFocus={initialUrl === ''}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint={label ? 'done' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={
          label ? submitForm : () => labelInputRef.current.focus()
        }
      />
      <TextField
        ref={labelInputRef}
        showsLabel
        label={labelTitle}
        value={label}
        onChangeText={setLabel}
        error={labelError}
        autoFocus={initialUrl !== ''}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel ?? t('common.add')} onPress={submitForm} />
    </Sheet>
  );
}
