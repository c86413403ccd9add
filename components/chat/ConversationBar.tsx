import { StyleSheet, View } from 'react-native';

import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { Avatar } from '@/components/ui/Avatar';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/theme';
import type { Thread } from '@/domain/api/chat';
import { usePeerTyping } from '@/hooks/chat/useThreadSignals';
import { useT } from '@/lib/i18n';

export function ConversationBar({ thread }: { thread: Thread }) {
  const t = useT();
  const typing = usePeerTyping(thread);
  const { id, peer, advertTitle } = thread;
  const name = peer.name ?? t('common.deletedUser');
  return (
    <TopBar
      fill={colors.chat.header}
      action={
        peer.userId ? (
          <SafetyMenu onDark name={name} target={{ targetUserId: peer.userId, threadId: id }} />
        ) : undefined
      }
      middle={
        <View style={styles.peer}>
          <Avatar name={name} />
          <View style={styles.words}>
            <Txt kind="bar" role="heading" color={colors.onDark} numberOfLines={1}>
              {name}
            </Txt>
            <Txt kind="caption" color={typing ? colors.chat.typing : colors.onDarkSoft} numberOfLines={1}>
              {typing ? t('chat.typing') : advertTitle}
            </Txt>
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  peer: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
