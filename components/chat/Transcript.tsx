import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { ListCell } from '@/components/ui/ListCell';
import { space } from '@/constants/theme';
import type { MessagePage, Thread } from '@/domain/api/chat';
import { completeUpTo, type TranscriptRow, transcriptRows } from '@/domain/transcript';
import { awaitingAck, dropOutgoing, transmit, useOutbox } from '@/hooks/chat/outbox';
import { useEarlierMessages } from '@/hooks/chat/useThreads';
import { useReadReceipt } from '@/hooks/chat/useThreadSignals';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useT } from '@/lib/i18n';
import { useObservable } from '@/lib/observable';

import { Bubble } from './Bubble';
import { Marker } from './Marker';

/** How far from the end the reader still counts as following the chat. */
const NEAR_END = 120;
/** After its rows change, FlashList corrects the offset for 100 ms, which can undo a scroll to the end. */
const LIST_SETTLES_MS = 150;

type Props = {
  thread: Thread;
  held: MessagePage;
  /** The messages have been caught up since opening. */ settled: boolean;
};

export function Transcript({ thread, held, settled }: Props) {
  const t = useT();
  const format = useFormat();
  const online = useOnline();
  const userId = useSession().userId ?? '';
  const outbox = useOutbox(thread.id);
  const sending = useObservable(awaitingAck);
  const earlier = useEarlierMessages(thread.id);
  const list = useRef<FlashListRef<TranscriptRow>>(null);
  const following = useRef(true);
  const lastOffset = useRef(0);
  const complete = completeUpTo(held);

  // Fixed on opening, so that the divider stays put as its messages become read.
  const [unreadAfter, setUnreadAfter] = useState<number | null>();
  if (settled && unreadAfter === undefined) setUnreadAfter(complete > thread.readSeq ? thread.readSeq : null);

  /** The last `seq` when the reader scrolled up; null at the end of the chat. */
  const [leftAt, setLeftAt] = useState<number | null>(null);
  useReadReceipt(thread, settled ? (leftAt ?? complete) : 0);

  const rows = transcriptRows({
    held,
    outbox,
    sending,
    userId,
    peerReadSeq: thread.peerReadSeq,
    unreadAfter: unreadAfter ?? null,
  });

  const keepAtEnd = () =>
    following.current && list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });

  function goToEnd() {
    following.current = true;
    keepAtEnd();
  }

  const justWritten = outbox.at(-1)?.clientId;
  useEffect(() => {
    if (!justWritten) return;
    following.current = true;
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [justWritten]);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }, LIST_SETTLES_MS);
    return () => clearTimeout(timer);
  }, [complete, justWritten]);

  function track({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // A new message or the keyboard moves the end away too. Only scrolling up stops following it.
    if (fromEnd < NEAR_END) following.current = true;
    else if (contentOffset.y < lastOffset.current) following.current = false;
    lastOffset.current = contentOffset.y;
    setLeftAt(following.current ? null : (leftAt ?? complete));
  }

  const loadEarlier = () => held.hasMore && online && !earlier.isPending && earlier.mutate();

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

  if (rows.length === 0) {
    if (thread.readOnly) return <EmptyView emoji="💬" title={t('chat.noMessages')} />;
    return (
      <EmptyView
        emoji="👋"
        title={t('chat.sayHello')}
        text={t('chat.sayHelloText', { name: thread.peer.name ?? '' })}
      />
    );
  }
  return (
    <View style={styles.fill} onLayout={keepAtEnd}>
      <FlashList
        ref={list}
        testID="transcript"
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        CellRendererComponent={ListCell}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onContentSizeChange={keepAtEnd}
        onScroll={track}
        onStartReached={loadEarlier}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {earlier.isError && leftAt !== null && (
        <View style={styles.above}>
          <Button size="small" label={t('chat.earlier')} disabled={!online} onPress={loadEarlier} />
        </View>
      )}
      {leftAt !== null && (
        <View style={styles.below}>
          {complete > leftAt ? (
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
