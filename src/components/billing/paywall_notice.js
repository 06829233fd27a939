import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/banner';

const NEUTRAL_ICONS = {
  cancelled: 'info',
  nothingToRestore: 'info',
  pending: 'hourglass',
};

/** `notice` is a key of billing.notices. */
export function PaywallNotice({notice}) {
  const {t} = useTranslation();
  const icon = NEUTRAL_ICONS[notice];

  return (
    <Banner
      icon={icon}
      tone={icon ? 'notice' : 'danger'}
      title={t(`billing.notices.${notice}`)}
      isOutcome
    />
  );
}
