import {useState} from 'react';
import {Button} from '../../controls/button';
import {TextField} from '../../controls/text_field';
import {useLibraryAction} from '../../library/use_library_action';

/** One name field and its button. A LibraryError from `onSubmit(name)` shows beneath the field. */
export function NameForm({
  label,
  name,
  onChangeName,
  submitLabel,
  onSubmit,
  ...inputProps
}) {
  const runAction = useLibraryAction();

  const [error, setError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitName() {
    if (!isSubmitting) {
      setIsSubmitting(true);
      // After a success the form stays busy while its sheet closes, so a second tap does nothing.
      const isSaved = await runAction(
        () => onSubmit(name).then(() => true),
        setError,
      );
      setIsSubmitting(Boolean(isSaved));
    }
  }

  function changeName(text) {
    onChangeName(text);
    setError(null);
  }

  return (
    <>
      <TextField
        label={label}
        showsLabel
        value={name}
        error={error}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={submitName}
        {...inputProps}
      />
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitName} />
    </>
  );
}
