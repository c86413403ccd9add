import { businessContactRules, businessIdentityRules, businessRules } from '@/domain/accountRules';
import { submitBusiness } from '@/services/account';

import { BusinessContactFields, type BusinessDetails, BusinessIdentityFields } from './BusinessFields';
import { SetupForm } from './SetupForm';

const blank: BusinessDetails = {
  name: '',
  taxId: '',
  type: null,
  neighbourhood: null,
  address: '',
  contactRole: '',
};

export function BusinessSetup() {
  return (
    <SetupForm
      blank={blank}
      rules={businessRules}
      steps={[
        { name: 'yourBusiness', rules: businessIdentityRules, Fields: BusinessIdentityFields },
        { name: 'whereabouts', rules: businessContactRules, Fields: BusinessContactFields },
      ]}
      send={async (input) => ({ business: await submitBusiness(input) })}
    />
  );
}
