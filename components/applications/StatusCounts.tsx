import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { colors } from '@/constants/theme';
import type { ApplicationPage } from '@/domain/api/applications';
import { OPEN_STATUSES, type Status } from '@/domain/statuses';
import { useT } from '@/lib/i18n';

export function StatusCounts({ counts }: { counts?: ApplicationPage['counts'] }) {
  const t = useT();
  const columns: [string, Status[]][] = [
    [t('desk.applications.open'), OPEN_STATUSES],
    [t('desk.applications.meetings'), ['interview', 'trial']],
    [t('common.status.hired'), ['hired']],
  ];
  return (
    <View style={styles.strip}>
      {columns.map(([label, statuses], index) => (
        <View key={label} style={[styles.column, index > 0 && styles.divided]}>
          <Txt kind="section" color={colors.onDark} center>
            {counts ? statuses.reduce((sum, status) => sum + (counts[status] ?? 0), 0) : '–'}
          </Txt>
          <Txt kind="tiny" color={colors.onDarkSoft} center>
            {label}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  column: { flex: 1 },
  divided: { borderLeftWidth: 1, borderColor: colors.darkTile },
});
