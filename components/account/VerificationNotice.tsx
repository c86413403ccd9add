import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useMe } from '@/hooks/useMe';
import { useT } from '@/lib/i18n';

/** Says what a pending or rejected account can do next. Nothing once it is verified. */
export function VerificationNotice() {
  const t = useT();
  const me = useMe();
  const profile = me?.student ?? me?.business;
  if (!profile || profile.verification === 'verified') return null;
  if (profile.verification === 'pending') {
    return (
      <Notice tone="waiting" text={t(me?.student ? 'account.studentPending' : 'account.businessPending')} />
    );
  }
  return (
    <Notice tone="problem" text={t('account.rejectedBecause', { reason: profile.rejectReason ?? '' })}>
      <Button
        label={t('account.fixIt')}
        kind="dangerOutlined"
        size="small"
        onPress={() => router.push('/settings/edit')}
      />
    </Notice>
  );
}
