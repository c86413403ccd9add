import { businessContactRules, businessIdentityRules, businessRules } from '@/domain/accountRules';
import { updateMe } from '@/hooks/updateMe';
import { useSetupDraft } from '@/hooks/useSetupDraft';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { type BusinessInput, saveBusiness } from '@/services/account';

import { BusinessContactFields, type BusinessDetails, BusinessIdentityFields } from './BusinessFields';
import { SetupStep } from './SetupStep';

const blank: BusinessDetails = {
  name: '',
  taxId: '',
  type: null,
  neighbourhood: null,
  address: '',
  contactRole: '',
};
const steps = [businessIdentityRules, businessContactRules];

export function BusinessSetup() {
  const t = useT();
  const { fields, progress, advance, reveal, discard } = useSetupDraft(blank, steps);
  const submit = useWrite((input: BusinessInput) => saveBusiness(input), {
    form: fields.form,
    onProblem: reveal,
    onDone: (business) => {
      updateMe({ business });
      discard();
    },
  });
  const heading = progress.step === 0 ? 'yourBusiness' : 'whereabouts';

  function next() {
    const input = advance(businessRules, fields.values);
    if (input) submit.run(input);
  }

  return (
    <SetupStep
      {...progress}
      title={t(`account.${heading}`)}
      text={t(`account.${heading}Text`)}
      busy={submit.busy}
      onNext={next}
    >
      {progress.step === 0 ? <BusinessIdentityFields {...fields} /> : <BusinessContactFields {...fields} />}
    </SetupStep>
  );
}
