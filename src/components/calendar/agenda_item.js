import {DocumentItem} from './document_item';
import {EventItem} from './event_item';
import {LinkItem} from './link_item';
import {TaskItem} from './task_item';

const COMPONENTS = {
  document: DocumentItem,
  event: EventItem,
  task: TaskItem,
  link: LinkItem,
};

/** One item of useAgenda. */
export function AgendaItem({item}) {
  const Component = COMPONENTS[item.kind];
  return <Component entry={item.entry} />;
}
