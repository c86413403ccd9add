import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space } from '@/constants/theme';
import { messageText } from '@/domain/hiringRules';
import { limits } from '@/domain/limits';
import { checkForm, textLength } from '@/domain/rules';
import { postMessage, useDraft } from '@/hooks/chat/outbox';
import { useTypingSignal } from '@/hooks/chat/useThreadSignals';
import { useOnline } from '@/hooks/useOnline';
import { useT } from '@/lib/i18n';

import { MessageField } from './MessageField';

const COUNT_FROM = limits.message - 200;

export function Composer({ threadId }: { threadId: string }) {
  const t = useT();
  const online = useOnline();
  const [draft, setDraft] = useDraft(threadId);
  const signalTyping = useTypingSignal(threadId);
  const length = textLength(draft);
  const checked = checkForm({ text: messageText }, { text: draft });
  const problem = checked.ok || length === 0 ? undefined : checked.problems[0];
  const sendable = online && checked.ok;

  function send() {
    if (!sendable) return;
    void postMessage(threadId, checked.value.text);
    setDraft(undefined);
  }

  return (
    <>
      {(problem || !online || length >= COUNT_FROM) && (
        <View style={styles.notes}>
          <Txt
            kind="caption"
            aria-live="polite"
            color={problem ? colors.error : colors.secondary}
            style={styles.note}
          >
            {problem ? t.problem(problem) : online ? '' : t('chat.draftKept')}
          </Txt>
          {length >= COUNT_FROM && (
            <Txt kind="caption" color={problem ? colors.error : colors.secondary}>
              {length}/{limits.message}
            </Txt>
          )}
        </View>
      )}
      <View style={styles.line}>
        <MessageField
          label={t('chat.field')}
          value={draft}
          onSubmit={send}
          onChange={(text) => {
            setDraft(text || undefined);
            if (text) signalTyping();
          }}
        />
        <Pressable
          role="button"
          aria-label={t('chat.send')}
          disabled={!sendable}
          onPress={send}
          style={({ pressed }) => [styles.send, { opacity: sendable ? (pressed ? 0.85 : 1) : 0.5 }]}
        >
          <Icon name="send" size={20} color={colors.onDark} />
        </Pressable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm, paddingBottom: space.sm },
  note: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  send: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: colors.chat.send,
  },
});
