import { Platform, StyleSheet, View } from 'react-native';

import { NeighbourhoodField } from '@/components/jobs/NeighbourhoodField';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Input } from '@/components/ui/Input';
import { Txt } from '@/components/ui/Txt';
import { jobLooks } from '@/constants/jobLooks';
import { colors, space } from '@/constants/theme';
import { JOB_TYPES, type JobType } from '@/domain/jobTypes';
import { useT } from '@/lib/i18n';

import { bindFields, type FieldsProps } from './formParts';

export type BusinessDetails = {
  name: string;
  taxId: string;
  type: JobType | null;
  neighbourhood: string | null;
  address: string;
  contactRole: string;
};

export function BusinessIdentityFields(props: FieldsProps<BusinessDetails>) {
  const t = useT();
  const { typed, set } = bindFields(props);
  return (
    <>
      <Input
        label={t('account.businessName')}
        icon="storefront-outline"
        autoCapitalize="words"
        {...typed('name')}
      />
      <Input
        label={t('account.taxId')}
        hint={t('account.taxIdHint')}
        icon="card-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        {...typed('taxId')}
      />
      <View style={styles.group}>
        <Txt kind="label" color={colors.secondary}>
          {t('account.businessType')}
        </Txt>
        <View role="radiogroup" aria-label={t('account.businessType')} style={styles.types}>
          {JOB_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              emoji={jobLooks[type].emoji}
              label={t(`common.jobType.${type}`)}
              chosen={props.values.type === type}
              onPress={() => set('type', type)}
            />
          ))}
        </View>
        <FieldError message={props.form.error('type')} />
      </View>
    </>
  );
}

export function BusinessContactFields(props: FieldsProps<BusinessDetails>) {
  const t = useT();
  const { typed, choice } = bindFields(props);
  return (
    <>
      <NeighbourhoodField {...choice('neighbourhood')} />
      <Input
        label={t('account.address')}
        hint={Platform.OS === 'android' ? t('account.addressHint') : undefined}
        icon="location-outline"
        autoComplete="street-address"
        {...typed('address')}
      />
      <Input
        label={t('account.contactRole')}
        hint={t('account.contactRoleHint')}
        icon="person-outline"
        {...typed('contactRole')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
