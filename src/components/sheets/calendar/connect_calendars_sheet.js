import {useTranslation} from 'react-i18next';
import {ConnectRow, PROVIDER_ICONS} from '../../calendar/connect_row';
import {Card} from '../../controls/card';
import {Text} from '../../controls/text';
import {useStore} from '../../hooks/use_store';
import {Sheet, useCloseSheet} from '../sheet';

/** Resolves with {provider}. */
export function ConnectCalendarsSheet() {
  const {t} = useTranslation();
  const {calendar} = useStore();
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={t('calendar.accounts.connectCalendars')}>
      <Card>
        {calendar.providers.map(provider => (
          <ConnectRow
            key={provider}
            icon={PROVIDER_ICONS[provider]}
            title={t(`calendar.accounts.${provider}`)}
            subtitle={t(`calendar.accounts.${provider}Detail`)}
            onPress={() => closeSheet({provider})}
          />
        ))}
      </Card>
      <Text variant="secondary" color="textSecondary">
        {t('calendar.accounts.privacy')}
      </Text>
    </Sheet>
  );
}
