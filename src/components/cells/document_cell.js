import {useTranslation} from 'react-i18next';
import {IconTile} from '../controls/icon_tile';
import {Row} from '../controls/row';
import {useTheme} from '../hooks/use_theme';
import {describeCounts, getDocumentIcon} from './document_summary';

/** A document row for a Card: its tile, title and summary. Other props are a Row's. */
export function DocumentCell({document, ...props}) {
  const {t} = useTranslation();
  const {getTint} = useTheme();
  const counts = describeCounts(document, t);
  return (
    <Row
      leading={
        <IconTile
          icon={getDocumentIcon(document)}
          tint={getTint(document.id)}
        />
      }
      title={document.displayTitle || t('common.untitled')}
      subtitle={[counts.progress, document.preview || counts.links]
        .filter(Boolean)
        .join(' · ')}
      numberOfLines={1}
      {...props}
    />
  );
}
