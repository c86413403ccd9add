import { router } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/theme';
import type { Thread } from '@/domain/api/chat';
import { toCityTime } from '@/domain/cityTime';
import { useDraft, useOutbox } from '@/hooks/chat/outbox';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useMe';
import { useT } from '@/lib/i18n';

import { UnreadCount } from './UnreadCount';

function usePreview({ id, lastMessage, readOnly, unread }: Thread) {
  const t = useT();
  const { userId } = useSession();
  const [draft] = useDraft(id);
  const unsent = useOutbox(id).at(-1);
  if (unsent && !unread) return t('chat.unsentPreview', { text: unsent.text });
  if (draft.trim() && !unread && !readOnly) return t('chat.draftPreview', { text: draft });
  if (!lastMessage) return t('chat.noMessages');
  return lastMessage.senderId === userId
    ? t('chat.ownPreview', { text: lastMessage.text })
    : lastMessage.text;
}

export function ThreadRow({ thread, today }: { thread: Thread; today: string }) {
  const t = useT();
  const format = useFormat();
  const preview = usePreview(thread);
  const { id, peer, advertTitle, unread, lastMessageAt } = thread;
  const name = peer.name ?? t('common.deletedUser');
  const { date, time } = toCityTime(lastMessageAt);
  return (
    <Pressable
      role="button"
      testID="thread"
      onPress={() => router.push(`/chat/${id}`)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Avatar name={name} size={52} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Txt kind="bar" numberOfLines={1} style={styles.words}>
            {name}
          </Txt>
          <Txt kind="caption" color={unread ? colors.brand : colors.muted}>
            {date === today ? time : format.relativeDate(date)}
          </Txt>
        </View>
        <Txt kind="label" color={colors.brand} numberOfLines={1}>
          {advertTitle}
        </Txt>
        <View style={styles.line}>
          <Txt color={unread ? colors.ink : colors.muted} numberOfLines={1} style={styles.words}>
            {preview}
          </Txt>
          <UnreadCount count={unread} role="img" aria-label={t('chat.unreadCount', { count: unread })} />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
  pressed: { backgroundColor: colors.field },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
