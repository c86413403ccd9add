import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceField } from '@/components/ui/ChoiceField';
import { Chip } from '@/components/ui/Chip';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/theme';
import { useAdvertTitle, usePublishedAdverts } from '@/hooks/useOwnAdverts';
import { useT } from '@/lib/i18n';

type Props = { advertId?: string; onChoose: (advertId?: string) => void };

function AdvertOptions({ advertId, onChoose }: Props) {
  const t = useT();
  const adverts = usePublishedAdverts();
  const option = (label: string, id?: string, count?: number) => (
    <Chip
      row
      role="radio"
      label={label}
      count={count}
      chosen={id === advertId}
      onPress={() => onChoose(id)}
    />
  );
  return (
    <PagedList
      query={adverts}
      rows={adverts.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, title, state, applicantCount } }) =>
        option(
          state === 'closed' ? `${title} · ${t('desk.adverts.state.closed')}` : `${title}`,
          id,
          applicantCount,
        )
      }
      ListHeaderComponent={option(t('desk.applicants.all'))}
      ListHeaderComponentStyle={styles.above}
      contentContainerStyle={undefined}
      empty={<View />}
    />
  );
}

export function AdvertChoice({ advertId, onChoose }: Props) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const title = useAdvertTitle(advertId);
  const label = t('desk.applicants.advert');
  return (
    <View style={styles.above}>
      <ChoiceField
        label={label}
        icon="megaphone-outline"
        value={advertId ? title : t('desk.applicants.all')}
        placeholder="…"
        onPress={() => setOpen(true)}
      />
      <Sheet tall open={open} title={label} onClose={() => setOpen(false)}>
        <AdvertOptions
          advertId={advertId}
          onChoose={(id) => {
            setOpen(false);
            onChoose(id);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  above: { marginTop: space.xs, marginBottom: space.md },
});
