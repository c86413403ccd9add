import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Rise } from '@/components/ui/Rise';
import { Screen } from '@/components/ui/Screen';
import { colors, corner, space, wash } from '@/constants/theme';
import { useT } from '@/lib/i18n';

import { LegalLinks } from './LegalLinks';
import { Masthead } from './Masthead';
import { Tile } from './Tile';

export function WelcomeView() {
  const t = useT();
  return (
    <Screen
      footer={
        <>
          <Button label={t('account.register')} onPress={() => router.push('/register')} />
          <Button label={t('account.signIn')} kind="outlined" onPress={() => router.push('/sign-in')} />
        </>
      }
    >
      <View style={styles.backdrop}>
        <View style={[styles.circle, styles.upper]} />
        <View style={[styles.circle, styles.lower]} />
      </View>
      <View style={styles.page}>
        <Masthead icon="school-outline" title={t('common.appName')} text={t('account.tagline')} />
        <Rise order={2} style={styles.pair}>
          <Tile emoji="🗓️" title={t('account.fitTitle')} text={t('account.fitText')} />
          <Tile emoji="🛡️" title={t('account.checkedTitle')} text={t('account.checkedText')} />
        </Rise>
        <Rise order={3} style={styles.pair}>
          <Tile emoji="⚡" title={t('account.applyTitle')} text={t('account.applyText')} />
          <Tile emoji="💬" title={t('account.chatTitle')} text={t('account.chatText')} />
        </Rise>
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: corner.round },
  upper: { width: 250, top: -80, left: -80, backgroundColor: wash(colors.sage, 0.1) },
  lower: { width: 200, bottom: -60, right: -60, backgroundColor: wash(colors.forest, 0.06) },
  page: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  pair: { flexDirection: 'row', gap: space.md },
});
