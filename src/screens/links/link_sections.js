import {formatDate} from '../../i18n/formatting';
import {capitalizeText} from '../../utils/capitalization';
import {groupItems} from '../../utils/collections';
import {countDaysBetween, toDay} from '../../utils/dates';

function getSectionTitle(link, today, t) {
  const ageInDays = countDaysBetween(toDay(link.createdAt), today);
  if (ageInDays <= 0) {
    return t('common.today');
  }
  return ageInDays < 7
    ? t('links.pastWeek')
    : capitalizeText(formatDate(link.createdAt, 'monthYear'));
}

/** Flattens links, newest first, into list items: {key, title} headers and {key, link, isFirst, isLast} rows. */
export function buildLinkItems(links, today, t) {
  const sections = groupItems(links, link => getSectionTitle(link, today, t));
  return [...sections].flatMap(([title, sectionLinks]) => [
    {key: title, title},
    ...sectionLinks.map((link, index) => ({
      key: link.id,
      link,
      isFirst: index === 0,
      isLast: index === sectionLinks.length - 1,
    })),
  ]);
}
