import {LegalPage} from '../../components/billing/legal_page';

const SECTIONS = [
  'collection',
  'storage',
  'calendars',
  'links',
  'purchases',
  'deletion',
];

export function PrivacyScreen() {
  return <LegalPage pageKey="privacy" sections={SECTIONS} />;
}
