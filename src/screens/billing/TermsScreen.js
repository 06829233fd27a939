import {useTranslation} from 'react-i18next';
import {LegalPage} from '../../components/billing/legal_page';
import {Card} from '../../components/controls/card';
import {Row} from '../../components/controls/row';
import {useOpenUrl} from '../../components/hooks/use_open_url';
import {useServices} from '../../components/hooks/use_services';
import {STORE_URLS} from '../../config';

const SECTIONS = ['writing', 'free', 'subscription', 'cancelling', 'backups'];

export function TermsScreen() {
  const {t} = useTranslation();
  const {billing} = useServices();
  const openUrl = useOpenUrl();
  return (
    <LegalPage pageKey="terms" sections={SECTIONS}>
      <Card>
        <Row
          role="link"
          icon="external-link"
          title={t(`billing.terms.storeTerms.${billing.storeId}`)}
          onPress={() => openUrl(STORE_URLS[billing.storeId].terms)}
        />
      </Card>
    </LegalPage>
  );
}
