import {formatNumber} from '../../i18n/formatting';
import {Card} from '../controls/card';
import {Row} from '../controls/row';

/** Lists those of `rows` ({icon, title, count}) whose count is not zero. */
export function CountCard({rows}) {
  const shownRows = rows.filter(row => row.count > 0);
  return (
    shownRows.length > 0 && (
      <Card>
        {shownRows.map(({icon, title, count}) => (
          <Row
            key={icon}
            accessible
            icon={icon}
            title={title}
            value={formatNumber(count)}
          />
        ))}
      </Card>
    )
  );
}
