import { Redirect, useLocalSearchParams } from 'expo-router';

import { EditBusiness } from '@/components/account/EditBusiness';
import { EditStudent } from '@/components/account/EditStudent';
import { useMe } from '@/hooks/useMe';

/** `?only=file` shows just the CV, or the business's picture. */
export default function EditRoute() {
  const me = useMe();
  const { only } = useLocalSearchParams();
  // Saving resubmits a rejected profile, so its owner sees all that she is sending.
  const fileOnly = only === 'file' && (me?.student ?? me?.business)?.verification !== 'rejected';
  if (me?.student) return <EditStudent student={me.student} fileOnly={fileOnly} />;
  return me?.business ? <EditBusiness business={me.business} fileOnly={fileOnly} /> : <Redirect href="/" />;
}
