import {useState} from 'react';
import {Sheet, useCloseSheet} from '../sheet';
import {useDiscardConfirmation} from '../use_discard_confirmation';
import {NameForm} from './name_form';

/** Resolves with the result of `onSubmit(name)`. Other props are a NameForm's. */
export function NameFormSheet({
  title,
  initialName = '',
  onSubmit,
  ...formProps
}) {
  const closeSheet = useCloseSheet();
  const [name, setName] = useState(initialName);
  const requestClose = useDiscardConfirmation(name.trim() !== initialName);
  return (
    <Sheet title={title} onRequestClose={requestClose}>
      <NameForm
        {...formProps}
        name={name}
        onChangeName={setName}
        onSubmit={() => onSubmit(name).then(closeSheet)}
      />
    </Sheet>
  );
}
