import {Card} from './card';
import {Row} from './row';

/** Lists those of `rows` ({icon, title, count, showsZero?}) whose count is not zero. */
export function CountCard({rows}) {
  const shownRows = rows.filter(row => row.count > 0 || row.showsZero);
  return (
    shownRows.length > 0 && (
      <Card>
        {shownRows.map(({icon, title, count}) => (
          <Row
            key={icon}
            aria-label={`${title}, ${count}`}
            icon={icon}
            title={title}
            count={count}
          />
        ))}
      </Card>
    )
  );
}
