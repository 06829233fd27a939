import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/banner';
import {useSafeAction} from '../hooks/use_safe_action';
import {useServices} from '../hooks/use_services';
import {useCalendarAccounts} from './use_calendar_accounts';

/** The repair action of an account whose status is denied or expired. */
export function AccountBanner({account: {provider, status}, style}) {
  const {t} = useTranslation();
  const {system} = useServices();
  const runAction = useSafeAction();
  const {isBusy, connectAccount} = useCalendarAccounts();
  const isDenied = status === 'denied';
  return (
    <Banner
      icon={isDenied ? 'calendar-off' : 'refresh-cw'}
      title={t(`calendar.banner.${status}`)}
      message={t(`calendar.banner.${status}Detail`)}
      disabled={isBusy}
      onPress={() =>
        isDenied
          ? runAction(() => system.openSettings())
          : connectAccount(provider)
      }
      style={style}
    />
  );
}
