import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../components/controls/segmented_control';
import {useLinksToSeeLabel} from '../../components/hooks/use_links_to_see';

/** `status` is 'toSee', 'seen', or null for all. */
export function LinkStatusTabs({status, onChange}) {
  const {t} = useTranslation();
  const countLabel = useLinksToSeeLabel();
  return (
    <SegmentedControl
      options={[
        {value: null, label: t('links.all')},
        {
          value: 'toSee',
          label: [t('links.toSee'), countLabel].filter(Boolean).join(' · '),
        },
        {value: 'seen', label: t('links.seenTab')},
      ]}
      value={status}
      onChange={onChange}
    />
  );
}
