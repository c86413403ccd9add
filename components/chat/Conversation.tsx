import { StyleSheet, View } from 'react-native';
import { useKeyboardState, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { colors, space } from '@/constants/theme';
import { useMessages, useThread } from '@/hooks/chat/useThreads';
import { useMe } from '@/hooks/useMe';
import { useT } from '@/lib/i18n';

import { ApplicationStrip } from './ApplicationStrip';
import { Composer } from './Composer';
import { ConversationBar } from './ConversationBar';
import { Transcript } from './Transcript';

export function Conversation({ threadId }: { threadId: string }) {
  const t = useT();
  const threadQuery = useThread(threadId);
  const messages = useMessages(threadId);
  const { bottom } = useSafeAreaInsets();
  // The chat reaches the foot of the screen, so it needs no measuring, which Android gets wrong by the status bar.
  const keyboard = useReanimatedKeyboardAnimation().height;
  const clearance = useAnimatedStyle(() => ({ height: Math.max(-keyboard.get(), bottom) }));
  const keyboardOpen = useKeyboardState(({ isVisible }) => isVisible);
  const business = useMe()?.business;
  const thread = threadQuery.data;
  const settled = [threadQuery, messages].every((query) => query.isFetchedAfterMount && !query.isFetching);

  if (!thread) {
    return (
      <Screen header={<TopBar fill={colors.chat.header} title={t('chat.title')} />}>
        <QueryView query={threadQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  const unverified = business && business.verification !== 'verified' && !thread.hidden;
  return (
    <View style={styles.wall}>
      <ConversationBar thread={thread} />
      {/* On a small phone, the strip and the keyboard together would leave no room for messages. */}
      {!thread.hidden && !keyboardOpen && <ApplicationStrip thread={thread} />}
      <View style={messages.data ? styles.wall : styles.waiting}>
        <QueryView query={messages}>
          {(held) => <Transcript thread={thread} held={held} settled={settled} />}
        </QueryView>
      </View>
      <View style={[styles.foot, thread.readOnly && styles.closed]}>
        {thread.readOnly ? (
          <Notice tone="closed" text={t(unverified ? 'chat.readOnlyUnverified' : 'chat.readOnly')} />
        ) : (
          <Composer threadId={threadId} />
        )}
        <Animated.View style={clearance} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1, overflow: 'hidden', backgroundColor: colors.chat.wall },
  waiting: { flex: 1, overflow: 'hidden', padding: space.gutter, backgroundColor: colors.page },
  foot: { padding: space.sm, backgroundColor: colors.chat.composer },
  closed: { backgroundColor: colors.card },
});
