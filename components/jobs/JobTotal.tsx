import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { colors, corner, space } from '@/constants/theme';
import { useT } from '@/lib/i18n';

const SLOW_MS = 400;

/** Most searches end before it shows, and a spinner would only flicker. */
function LateSpinner() {
  const t = useT();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return due && <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />;
}

/** The size of the list on show, which is the last search's while `searching`. */
export function JobTotal({ total, searching }: { total: number; searching: boolean }) {
  const t = useT();
  return (
    <View style={styles.row}>
      {searching && <LateSpinner />}
      <Txt kind="label" color={colors.brand} testID="job-total" aria-live="polite" style={styles.total}>
        {t('jobs.count', { count: total })}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  total: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: corner.round,
    backgroundColor: colors.field,
  },
});
