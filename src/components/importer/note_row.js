import {Row} from '../controls/row';

/** A note of an import plan, with its folder path. Other props are a Row's. */
export function NoteRow({note, ...props}) {
  return (
    <Row
      title={note.title}
      subtitle={note.folderNames.join(' / ')}
      numberOfLines={2}
      {...props}
    />
  );
}
