import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/theme';
import { limits } from '@/domain/limits';
import { useT } from '@/lib/i18n';

import type { AdvertFieldProps } from './AdvertFields';

export function QuestionFields({ values: { questions }, form, onChange }: AdvertFieldProps) {
  const t = useT();
  return (
    <>
      <View>
        <Txt kind="heading" role="heading" aria-level={2}>
          {t('desk.editor.questions')}
        </Txt>
        <Txt kind="small" color={colors.muted}>
          {t('desk.editor.questionsHint', { max: limits.questions })}
        </Txt>
      </View>
      {questions.map((question, index) => (
        <View key={index} style={styles.question}>
          <View style={styles.typed}>
            <Input
              label={t('desk.editor.question', { number: index + 1 })}
              multiline
              style={styles.twoLines}
              value={question}
              error={form.error(`questions[${index}]`)}
              onChangeText={(text) =>
                onChange({ questions: questions.map((other, at) => (at === index ? text : other)) })
              }
            />
          </View>
          <IconButton
            icon="trash-outline"
            label={t('desk.editor.removeQuestion', { number: index + 1 })}
            onPress={() => onChange({ questions: questions.filter((_, at) => at !== index) })}
          />
        </View>
      ))}
      {questions.length < limits.questions && (
        <Button
          label={t('desk.editor.addQuestion')}
          icon="add"
          kind="outlined"
          size="small"
          onPress={() => onChange({ questions: [...questions, ''] })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  typed: { flex: 1 },
  twoLines: { minHeight: 68 },
});
