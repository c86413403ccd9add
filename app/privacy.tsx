import { LegalPage } from '@/components/account/LegalPage';

export default function PrivacyRoute() {
  return <LegalPage page="privacy" />;
}
