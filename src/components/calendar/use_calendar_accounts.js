import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {showSheet} from '../sheets/show_sheet';
import {describeCalendarError} from './event_text';

/** Connects and disconnects accounts, and shows each outcome. `isBusy` while one runs. */
export function useCalendarAccounts() {
  const {t} = useTranslation();
  const {calendar, toast} = useStore();
  const {dialogs} = useServices();
  const [isBusy, setIsBusy] = useState(false);

  async function runWithToast(getMessage) {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    const message = await getMessage().catch(error =>
      describeCalendarError(error, t),
    );
    setIsBusy(false);
    if (message) {
      toast.show({message});
    }
  }

  const connectAccount = provider =>
    runWithToast(async () => {
      const isConnected = await calendar.connectAccount(provider);
      return (
        isConnected &&
        t('calendar.accounts.connected', {
          name: t(`calendar.accounts.${provider}`),
        })
      );
    });

  async function chooseAccount() {
    const choice =
      calendar.providers.length > 1
        ? await showSheet('connectCalendars')
        : {provider: 'device'};
    if (choice) {
      await connectAccount(choice.provider);
    }
  }

  async function disconnectAccount(provider) {
    const isConfirmed = await dialogs.confirm({
      title: t('calendar.accounts.disconnectTitle', {
        name: t(`calendar.accounts.${provider}`),
      }),
      message: t('calendar.accounts.disconnectMessage'),
      confirmLabel: t('calendar.accounts.disconnect'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWithToast(async () => {
        const {isRevoked} = await calendar.disconnectAccount(provider);
        return t(
          isRevoked
            ? 'calendar.accounts.disconnected'
            : 'calendar.accounts.notRevoked',
        );
      });
    }
  }

  return {isBusy, connectAccount, chooseAccount, disconnectAccount};
}
