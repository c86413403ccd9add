import { router } from 'expo-router';

import { FactPill } from '@/components/account/FactPill';
import { ProfileBanner } from '@/components/account/ProfileBanner';
import { ProfileFrame } from '@/components/account/ProfileFrame';
import { MenuRow } from '@/components/ui/MenuRow';
import { areaName } from '@/domain/areas';
import { useMe } from '@/hooks/useMe';
import { useT } from '@/lib/i18n';

export default function BusinessTab() {
  const t = useT();
  const me = useMe();
  if (!me?.business) return null;
  const { business, user } = me;
  return (
    <ProfileFrame
      banner={
        <ProfileBanner
          name={business.name}
          email={user.email}
          verification={business.verification}
          photoKey={business.photoKey}
          editLabel={t('account.editBusiness')}
        />
      }
      facts={
        <>
          <FactPill icon="storefront-outline" text={t(`common.jobType.${business.type}`)} />
          <FactPill icon="map-outline" text={areaName(business.neighbourhood)} />
          <FactPill icon="location-outline" text={business.address} />
          <FactPill icon="card-outline" text={business.taxId} />
          <FactPill icon="person-outline" text={business.contactRole} />
        </>
      }
    >
      <MenuRow
        icon="image-outline"
        label={t('account.photo')}
        onPress={() => router.push('/settings/edit?only=file')}
      />
    </ProfileFrame>
  );
}
