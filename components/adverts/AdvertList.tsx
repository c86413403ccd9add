import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { VerificationNotice } from '@/components/account/VerificationNotice';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyView } from '@/components/ui/EmptyView';
import { GroupedList } from '@/components/ui/GroupedList';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import type { OwnAdvert } from '@/domain/api/adverts';
import { ADVERT_STATES } from '@/domain/statuses';
import { useMe } from '@/hooks/useMe';
import { useOwnAdverts } from '@/hooks/useOwnAdverts';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { changeAdvert, deleteDraft } from '@/services/ownAdverts';

import { AdvertCard } from './AdvertCard';

const endAdvert = ({ id, state }: OwnAdvert): Promise<unknown> =>
  state === 'draft' ? deleteDraft(id) : changeAdvert(id, { state: 'closed' });

export function AdvertList() {
  const t = useT();
  const adverts = useOwnAdverts();
  const verified = useMe()?.business?.verification === 'verified';
  const [ending, setEnding] = useState<OwnAdvert>();
  const end = useWrite(endAdvert, { refresh: ['ownAdverts'], onDone: () => setEnding(undefined) });
  const verb = ending?.state === 'draft' ? 'delete' : 'close';
  const add = (
    <Button
      label={t('desk.adverts.new')}
      icon="add"
      size="small"
      onPress={() => router.push('/advert/new')}
    />
  );
  return (
    <Screen
      scroll={false}
      header={
        <PageTitle title={t('desk.adverts.title')} subtitle={t('desk.adverts.subtitle')} action={add} />
      }
    >
      <GroupedList
        query={adverts}
        groups={ADVERT_STATES}
        groupOf={({ state }) => state}
        labelOf={(state) => `${t(`desk.adverts.group.${state}`)} · ${adverts.firstPage?.counts[state]}`}
        renderCard={(advert) => (
          <AdvertCard advert={advert} verified={verified} onEnd={() => setEnding(advert)} />
        )}
        header={
          verified ? undefined : (
            <View style={{ marginBottom: space.md }}>
              <VerificationNotice />
            </View>
          )
        }
        empty={
          <EmptyView emoji="📣" title={t('desk.adverts.emptyTitle')} text={t('desk.adverts.emptyText')} />
        }
      />
      {ending && (
        <ConfirmSheet
          open
          danger
          title={t(`desk.adverts.${verb}Title`)}
          text={t(`desk.adverts.${verb}Effect`)}
          confirmLabel={t(`desk.adverts.${verb}`)}
          busy={end.busy}
          disabled={end.disabled}
          onConfirm={() => end.run(ending)}
          onClose={() => setEnding(undefined)}
        />
      )}
    </Screen>
  );
}
