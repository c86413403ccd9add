import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PushNotice } from '@/components/chat/PushNotice';
import { colors, space } from '@/constants/theme';
import { useTopInset } from '@/hooks/useTopInset';

import { AccountMenu } from './AccountMenu';
import { LeaveButtons } from './LeaveButtons';
import { LegalLinks } from './LegalLinks';
import { VerificationNotice } from './VerificationNotice';

type Props = { banner: ReactNode; facts: ReactNode; children: ReactNode };

/** The last tab of either role. `children` are that role's own menu rows. */
export function ProfileFrame({ banner, facts, children }: Props) {
  return (
    <View style={[styles.tab, { paddingTop: useTopInset() }]}>
      <ScrollView showsVerticalScrollIndicator={false} style={styles.page}>
        {banner}
        <View style={styles.body}>
          <VerificationNotice />
          <View style={styles.facts}>{facts}</View>
          <PushNotice />
          <AccountMenu>{children}</AccountMenu>
          <LeaveButtons />
          <LegalLinks />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, backgroundColor: colors.forest },
  page: { backgroundColor: colors.page },
  body: { gap: space.lg, padding: space.gutter },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
