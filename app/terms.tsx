import { LegalPage } from '@/components/account/LegalPage';

export default function TermsRoute() {
  return <LegalPage page="terms" />;
}
