import {useAnnouncement} from '../hooks/use_announcement';
import {Text} from './text';

/** The error beneath a field, which screen readers announce. It renders nothing without a `message`. */
export function FieldError({message, style}) {
  useAnnouncement(message);
  return (
    Boolean(message) && (
      <Text
        variant="secondary"
        color="danger"
        role="alert"
        aria-live="polite"
        style={style}>
        {message}
      </Text>
    )
  );
}
