import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {Banner} from '../controls/banner';

const NEUTRAL_ICONS = {
  cancelled: 'info',
  nothingToRestore: 'info',
  pending: 'hourglass',
};

/** `notice` is a key of billing.notices. */
export function PaywallNotice({notice}) {
  const {t} = useTranslation();
  const message = t(`billing.notices.${notice}`);
  const icon = NEUTRAL_ICONS[notice];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Banner icon={icon} tone={icon ? 'notice' : 'danger'} title={message} />
  );
}
