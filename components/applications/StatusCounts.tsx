import { Pressable, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { colors, corner, space, TOUCH_TARGET } from '@/constants/theme';
import type { ApplicationPage } from '@/domain/api/applications';
import { OPEN_STATUSES, type Status, STATUSES } from '@/domain/statuses';
import { useT } from '@/lib/i18n';

export const STAGES = {
  all: STATUSES,
  fresh: ['applied'],
  talking: ['shortlisted', 'interview', 'trial'],
  hired: ['hired'],
  open: OPEN_STATUSES,
  meeting: ['interview', 'trial'],
  won: ['hired'],
} satisfies Record<string, readonly Status[]>;

export type Stage = keyof typeof STAGES;

type Props = {
  stages: readonly Stage[];
  counts?: ApplicationPage['counts'];
  /** Makes the counts a choice of which to list. */
  choice?: { stage: Stage; onChoose: (stage: Stage) => void };
};

export function StatusCounts({ stages, counts, choice }: Props) {
  const t = useT();
  return (
    <View role={choice && 'radiogroup'} style={[styles.strip, choice && styles.track]}>
      {stages.map((stage, index) => {
        const chosen = stage === choice?.stage;
        const statuses: readonly Status[] = STAGES[stage];
        const words = (
          <>
            <Txt
              kind="section"
              color={chosen ? colors.forest : colors.onDark}
              center
              maxFontSizeMultiplier={1.3}
            >
              {counts ? statuses.reduce((sum, status) => sum + (counts[status] ?? 0), 0) : '–'}
            </Txt>
            <Txt
              kind="tiny"
              color={chosen ? colors.forest : colors.onDarkSoft}
              center
              maxFontSizeMultiplier={1.3}
            >
              {t(`desk.stages.${stage}`)}
            </Txt>
          </>
        );
        return choice ? (
          <Pressable
            key={stage}
            role="radio"
            aria-checked={chosen}
            onPress={() => choice.onChoose(stage)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed, chosen && styles.chosen]}
          >
            {words}
          </Pressable>
        ) : (
          <View key={stage} style={[styles.column, index > 0 && styles.divided]}>
            {words}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  column: { flex: 1 },
  divided: { borderLeftWidth: 1, borderColor: colors.darkTile },
  track: {
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: corner.card,
    backgroundColor: colors.darkStrip,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: space.xs,
    borderRadius: corner.control,
  },
  pressed: { backgroundColor: colors.darkTile },
  chosen: { backgroundColor: colors.card },
});
