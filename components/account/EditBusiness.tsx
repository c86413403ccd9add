import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { corner } from '@/constants/theme';
import { businessRules, REVIEWED_BUSINESS_FIELDS } from '@/domain/accountRules';
import type { Business } from '@/domain/api/accounts';
import { usePhoto } from '@/hooks/usePhoto';
import { useT } from '@/lib/i18n';
import { amendBusiness } from '@/services/account';

import { BusinessContactFields, type BusinessDetails, BusinessIdentityFields } from './BusinessFields';
import { EditForm } from './EditForm';
import { bindFields, type FieldsProps } from './formParts';
import { UploadField } from './UploadField';

type Values = BusinessDetails & { photoKey: string | null };

function PictureField(props: FieldsProps<Values>) {
  const t = useT();
  const { value: key, error, onChange } = bindFields(props).choice('photoKey');
  const picture = usePhoto(key);
  return (
    <>
      {picture ? (
        <Image source={{ uri: picture }} accessibilityLabel={t('account.photo')} style={styles.picture} />
      ) : null}
      <UploadField
        kind="photo"
        current={key && !error ? t('account.onFile') : undefined}
        error={error}
        onUploaded={(file) => onChange(file.key)}
      />
      {key ? (
        <Button label={t('account.removePhoto')} kind="bare" size="small" onPress={() => onChange(null)} />
      ) : null}
    </>
  );
}

export function EditBusiness({ business, fileOnly }: { business: Business; fileOnly: boolean }) {
  const t = useT();
  return (
    <EditForm<Values, typeof businessRules>
      title={t(fileOnly ? 'account.photo' : 'account.editBusiness')}
      profile={business}
      original={business}
      rules={businessRules}
      recheck={{ fields: REVIEWED_BUSINESS_FIELDS, warning: t('account.businessRecheck') }}
      send={async (changes) => ({ business: await amendBusiness(changes, business) })}
    >
      {(fields) => (
        <>
          {!fileOnly && <BusinessIdentityFields {...fields} />}
          {!fileOnly && <BusinessContactFields {...fields} />}
          <PictureField {...fields} />
        </>
      )}
    </EditForm>
  );
}

const styles = StyleSheet.create({
  picture: { width: 120, height: 120, alignSelf: 'center', borderRadius: corner.round },
});
