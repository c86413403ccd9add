import { EmptyView } from '@/components/ui/EmptyView';
import type { MessagePage, Thread } from '@/domain/api/chat';
import { completeUpTo, transcriptRows } from '@/domain/transcript';
import { awaitingAck, useOutbox } from '@/hooks/chat/outbox';
import { useEarlierMessages } from '@/hooks/chat/useThreads';
import { useUnreadMark } from '@/hooks/chat/useUnreadMark';
import { useSession } from '@/hooks/useMe';
import { useT } from '@/lib/i18n';
import { useObservable } from '@/lib/observable';

import { MessageList } from './MessageList';

type Props = {
  thread: Thread;
  held: MessagePage;
  /** The thread and its messages have been caught up since opening. */
  settled: boolean;
};

export function Transcript({ thread, held, settled }: Props) {
  const t = useT();
  const userId = useSession().userId ?? '';
  const outbox = useOutbox(thread.id);
  const sending = useObservable(awaitingAck);
  const earlier = useEarlierMessages(thread.id);
  const unreadAfter = useUnreadMark(thread, held, settled, earlier);
  const rows = transcriptRows({
    held,
    outbox,
    sending,
    userId,
    peerReadSeq: thread.peerReadSeq,
    unreadAfter: unreadAfter ?? null,
  });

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
    // The saved messages show at once. If unread ones then turn up, the list starts again at the divider.
    <MessageList
      key={unreadAfter ?? 'end'}
      thread={thread}
      rows={rows}
      latest={completeUpTo(held)}
      justWritten={outbox.at(-1)?.clientId}
      caughtUp={unreadAfter !== undefined}
      earlier={held.hasMore ? earlier : undefined}
    />
  );
}
