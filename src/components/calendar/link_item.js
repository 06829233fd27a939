import {LinkCell} from '../cells/link_cell';

export function LinkItem({entry: link}) {
  return <LinkCell link={link} />;
}
