import {Sheet, useCloseSheet} from '../sheet';
import {NameForm} from './name_form';

/** Resolves with the result of `onSubmit(name)`. Other props are a NameForm's. */
export function NameFormSheet({title, onSubmit, ...formProps}) {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title}>
      <NameForm
        {...formProps}
        onSubmit={name => onSubmit(name).then(closeSheet)}
      />
    </Sheet>
  );
}
