import { Button } from '@/components/ui/Button';
import { businessRules, REVIEWED_BUSINESS_FIELDS } from '@/domain/accountRules';
import type { Business } from '@/domain/api/accounts';
import { updateMe } from '@/hooks/updateMe';
import { useEdits } from '@/hooks/useEdits';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { type BusinessInput, saveBusiness } from '@/services/account';

import { BusinessContactFields, type BusinessDetails, BusinessIdentityFields } from './BusinessFields';
import { EditFrame } from './EditFrame';
import { bindFields } from './formParts';
import { UploadField } from './UploadField';

export function EditBusiness({ business }: { business: Business }) {
  const t = useT();
  const { fields, state, touches, markSaved } = useEdits<
    BusinessDetails & { photoKey: string | null; photoName?: string }
  >(business);
  const write = useWrite((input: BusinessInput) => saveBusiness(input, business), {
    form: fields.form,
    refresh: ['ownAdverts'],
    onDone: (amended) => {
      updateMe({ business: amended });
      markSaved();
    },
  });
  const { set } = bindFields(fields);
  const { photoKey, photoName } = fields.values;

  function save() {
    const input = fields.form.check(businessRules, fields.values);
    if (input) write.run(input);
  }

  return (
    <EditFrame
      {...state}
      title={t('account.editBusiness')}
      rejectReason={business.verification === 'rejected' ? business.rejectReason : null}
      recheckWarning={
        business.verification === 'verified' && touches(REVIEWED_BUSINESS_FIELDS)
          ? t('account.businessRecheck')
          : undefined
      }
      write={write}
      onSave={save}
    >
      <BusinessIdentityFields {...fields} />
      <BusinessContactFields {...fields} />
      <UploadField
        kind="photo"
        current={photoKey ? (photoName ?? t('account.onFile')) : undefined}
        error={fields.form.error('photoKey')}
        onUploaded={({ key, name }) => {
          set('photoKey', key);
          set('photoName', name);
        }}
      />
      {photoKey ? (
        <Button
          label={t('account.removePhoto')}
          kind="bare"
          size="small"
          onPress={() => set('photoKey', null)}
        />
      ) : null}
    </EditFrame>
  );
}
