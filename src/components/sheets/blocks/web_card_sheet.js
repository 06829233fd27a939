import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {normalizeUrl} from '../../../utils/urls';
import {getWebCardKind} from '../../../utils/web_cards';
import {Button} from '../../controls/button';
import {TextField} from '../../controls/text_field';
import {Sheet, useCloseSheet} from '../sheet';
import {useDiscardConfirmation} from '../use_discard_confirmation';

/** Adds a web card, or edits the one with `content`. Resolves with {url, kind, text}. */
export function WebCardSheet({content}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const labelInput = useRef(null);
  const initial = content ?? {url: '', text: ''};
  const [address, setAddress] = useState(initial.url);
  const [label, setLabel] = useState(initial.text);
  const [isAddressInvalid, setIsAddressInvalid] = useState(false);
  const confirmClose = useDiscardConfirmation(
    address !== initial.url || label !== initial.text,
  );

  function changeAddress(text) {
    setAddress(text);
    setIsAddressInvalid(false);
  }

  function submitCard() {
    const url = normalizeUrl(address);
    setIsAddressInvalid(!url);
    if (url) {
      closeSheet({
        url,
        kind: getWebCardKind(url) ?? 'page',
        text: label.trim(),
      });
    }
  }

  return (
    <Sheet
      title={t(
        content ? 'blocks.webCard.editTitle' : 'blocks.webCard.addTitle',
      )}
      onRequestClose={confirmClose}>
      <TextField
        showsLabel
        label={t('blocks.webCard.url')}
        placeholder={t('blocks.webCard.urlExample')}
        value={address}
        onChangeText={changeAddress}
        error={isAddressInvalid && t('blocks.webCard.invalidUrl')}
        autoFocus={!content}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => labelInput.current.focus()}
      />
      <TextField
        ref={labelInput}
        showsLabel
        label={t('blocks.webCard.label')}
        value={label}
        onChangeText={setLabel}
        autoFocus={Boolean(content)}
        enterKeyHint="done"
        onSubmitEditing={submitCard}
      />
      <Button
        label={t(content ? 'common.save' : 'common.add')}
        onPress={submitCard}
      />
    </Sheet>
  );
}
