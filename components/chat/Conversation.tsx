import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { colors, space } from '@/constants/theme';
import { useMessages, useThread } from '@/hooks/chat/useThreads';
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
  const keyboardOpen = useKeyboardState(({ isVisible }) => isVisible);
  const [offsetTop, setOffsetTop] = useState(0);
  const thread = threadQuery.data;

  if (!thread) {
    return (
      <Screen header={<TopBar fill={colors.chat.header} title={t('chat.title')} />}>
        <QueryView query={threadQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    // The Offline banner pushes the screen down, which the keyboard's padding has to allow for.
    <View
      style={styles.wall}
      onLayout={({ currentTarget }) => currentTarget?.measureInWindow((_, y) => setOffsetTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offsetTop} style={styles.wall}>
        <ConversationBar thread={thread} />
        {!thread.hidden && <ApplicationStrip thread={thread} />}
        <View style={styles.wall}>
          <QueryView query={messages}>
            {(held) => <Transcript thread={thread} held={held} settled={messages.isFetchedAfterMount} />}
          </QueryView>
        </View>
        <View
          style={[
            styles.foot,
            thread.readOnly && styles.closed,
            { paddingBottom: space.sm + (keyboardOpen ? 0 : bottom) },
          ]}
        >
          {thread.readOnly ? (
            <Notice tone="closed" text={t('chat.readOnly')} />
          ) : (
            <Composer threadId={threadId} />
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1, backgroundColor: colors.chat.wall },
  foot: { padding: space.sm, backgroundColor: colors.chat.composer },
  closed: { backgroundColor: colors.card },
});
