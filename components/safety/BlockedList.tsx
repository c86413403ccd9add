import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/theme';
import type { Block } from '@/domain/api/safety';
import { useBlockedList, useUnblock } from '@/hooks/useBlocks';
import { useFormat } from '@/hooks/useFormat';
import { useT } from '@/lib/i18n';

function BlockedRow({ block }: { block: Block }) {
  const t = useT();
  const format = useFormat();
  const unblock = useUnblock();
  const name = block.name ?? t('common.deletedUser');
  return (
    <Card>
      <View style={styles.person}>
        <Avatar name={name} />
        <View style={styles.words}>
          <Txt kind="heading">{name}</Txt>
          <Txt kind="caption" color={colors.muted}>
            {t('desk.safety.since', { when: format.dateTime(block.createdAt) })}
          </Txt>
        </View>
      </View>
      <Button
        label={t('desk.safety.unblock')}
        kind="outlined"
        size="small"
        busy={unblock.busy}
        disabled={unblock.disabled}
        onPress={() => unblock.run(block.blockedId)}
      />
    </Card>
  );
}

export function BlockedList() {
  const t = useT();
  const blocks = useBlockedList();
  return (
    <Screen scroll={false} header={<TopBar title={t('desk.safety.listTitle')} />}>
      <PagedList
        query={blocks}
        rows={blocks.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BlockedRow block={item} />}
        empty={<EmptyView emoji="🕊️" title={t('desk.safety.emptyTitle')} text={t('desk.safety.emptyText')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
