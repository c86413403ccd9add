import { Redirect } from 'expo-router';

import { EditBusiness } from '@/components/account/EditBusiness';
import { EditStudent } from '@/components/account/EditStudent';
import { useMe } from '@/hooks/useMe';

export default function EditRoute() {
  const me = useMe();
  if (me?.student) return <EditStudent student={me.student} />;
  return me?.business ? <EditBusiness business={me.business} /> : <Redirect href="/" />;
}
