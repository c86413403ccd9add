import { useLocalSearchParams } from 'expo-router';

import { StageGuard } from '@/components/navigation/StageGuard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useOwnAdvert } from '@/hooks/useOwnAdverts';
import { useT } from '@/lib/i18n';

import { AdvertEditor } from './AdvertEditor';

function SavedAdvert({ id }: { id: string }) {
  const t = useT();
  const advert = useOwnAdvert(id);
  if (advert.data) return <AdvertEditor advert={advert.data} />;
  return (
    <Screen header={<TopBar title={t('desk.editor.editTitle')} />}>
      <QueryView query={advert}>{() => null}</QueryView>
    </Screen>
  );
}

export function AdvertScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StageGuard allow={['business']}>{id === 'new' ? <AdvertEditor /> : <SavedAdvert id={id} />}</StageGuard>
  );
}
