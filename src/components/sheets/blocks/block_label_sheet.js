import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../controls/button';
import {TextField} from '../../controls/text_field';
import {Sheet, useCloseSheet} from '../sheet';
import {useDiscardConfirmation} from '../use_discard_confirmation';

/** Edits a caption or a file name. Resolves with {text}, which may be empty unless `requiredMessage` is set. */
export function BlockLabelSheet({
  title,
  label,
  text: initialText,
  requiredMessage,
}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const [text, setText] = useState(initialText);
  const confirmClose = useDiscardConfirmation(text !== initialText);
  const error = text.trim() === '' ? requiredMessage : undefined;

  function submitText() {
    if (!error) {
      closeSheet({text: text.trim()});
    }
  }

  return (
    <Sheet title={title} onRequestClose={confirmClose}>
      <TextField
        showsLabel
        label={label}
        value={text}
        onChangeText={setText}
        error={error}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitText}
      />
      <Button
        label={t('common.save')}
        isDisabled={Boolean(error)}
        onPress={submitText}
      />
    </Sheet>
  );
}
