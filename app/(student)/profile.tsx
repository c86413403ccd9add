import { router } from 'expo-router';

import { FactPill } from '@/components/account/FactPill';
import { ProfileBanner } from '@/components/account/ProfileBanner';
import { ProfileFrame } from '@/components/account/ProfileFrame';
import { MenuRow } from '@/components/ui/MenuRow';
import { areaName } from '@/domain/areas';
import { totalMinutes } from '@/domain/week';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useT } from '@/lib/i18n';

export default function StudentTab() {
  const t = useT();
  const format = useFormat();
  const me = useMe();
  if (!me?.student) return null;
  const { student, user } = me;
  return (
    <ProfileFrame
      banner={
        <ProfileBanner
          name={student.name}
          email={user.email}
          verification={student.verification}
          editLabel={t('account.editProfile')}
        />
      }
      facts={
        <>
          <FactPill icon="school-outline" text={student.university} />
          <FactPill icon="book-outline" text={student.course} />
          <FactPill icon="location-outline" text={areaName(student.neighbourhood)} />
        </>
      }
    >
      <MenuRow
        icon="calendar-outline"
        label={t('account.availability')}
        detail={format.hours(totalMinutes(student.availability))}
        onPress={() => router.push('/availability')}
      />
      <MenuRow
        icon="document-text-outline"
        label={t('account.replaceCv')}
        onPress={() => router.push('/settings/edit?only=file')}
      />
    </ProfileFrame>
  );
}
