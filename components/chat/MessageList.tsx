import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { KeepMeasured } from '@/components/ui/KeepMeasured';
import { ListCell } from '@/components/ui/ListCell';
import { space } from '@/constants/theme';
import type { Thread } from '@/domain/api/chat';
import type { TranscriptRow } from '@/domain/transcript';
import { dropOutgoing, transmit } from '@/hooks/chat/outbox';
import type { useEarlierMessages } from '@/hooks/chat/useThreads';
import { useReadReceipt } from '@/hooks/chat/useThreadSignals';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useT } from '@/lib/i18n';

import { Bubble } from './Bubble';
import { Marker } from './Marker';
import { useReadingPlace } from './useReadingPlace';

type Props = {
  thread: Thread;
  rows: TranscriptRow[];
  /** The last `seq` in `rows`. */
  latest: number;
  justWritten: string | undefined;
  /** Nothing counts as read before it is known what was unread. */
  caughtUp: boolean;
  /** Given while older messages remain on the server. */
  earlier?: ReturnType<typeof useEarlierMessages>;
};

export function MessageList({ thread, rows, latest, justWritten, caughtUp, earlier }: Props) {
  const t = useT();
  const format = useFormat();
  const online = useOnline();
  const list = useRef<FlashListRef<TranscriptRow>>(null);
  const [divider] = useState(() => rows.findIndex(({ kind }) => kind === 'unread'));
  const { placed, readTo, keepAtEnd, goToEnd, onLoad, onScroll } = useReadingPlace({
    list,
    latest,
    justWritten,
    startsAtDivider: divider >= 0,
  });
  useReadReceipt(thread, caughtUp ? Math.min(readTo ?? latest, latest) : 0);

  const away = placed && readTo !== null;
  const loadEarlier = () => online && !earlier?.isPending && earlier?.mutate();

  function renderRow({ item }: { item: TranscriptRow }) {
    if (item.kind === 'day') return <Marker label={format.relativeDate(item.date)} />;
    if (item.kind === 'unread') return <Marker strong label={t('chat.unreadDivider')} />;
    return (
      <Bubble
        row={item}
        online={online}
        onRetry={(outgoing) => transmit(thread.id, outgoing)}
        onDiscard={({ clientId }) => dropOutgoing(thread.id, clientId)}
      />
    );
  }

  return (
    <View style={styles.fill} onLayout={keepAtEnd}>
      <KeepMeasured />
      <FlashList
        ref={list}
        testID="transcript"
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        CellRendererComponent={ListCell}
        getItemType={({ kind }) => kind}
        initialScrollIndex={divider >= 0 ? divider : undefined}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onContentSizeChange={keepAtEnd}
        onLoad={onLoad}
        onScroll={onScroll}
        // Until the list is in place, it would not keep its position as rows are added above.
        onStartReached={placed ? loadEarlier : undefined}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {earlier?.isError && away && (
        <View style={styles.above}>
          <Button size="small" label={t('chat.earlier')} disabled={!online} onPress={loadEarlier} />
        </View>
      )}
      {away && (
        <View style={styles.below}>
          {latest > readTo ? (
            <Button size="small" icon="arrow-down" label={t('chat.newMessages')} onPress={goToEnd} />
          ) : (
            <IconButton icon="arrow-down" label={t('chat.toLatest')} onPress={goToEnd} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingVertical: space.sm },
  above: { position: 'absolute', top: space.sm, alignSelf: 'center' },
  below: { position: 'absolute', right: space.md, bottom: space.md },
});
