import { QueryClientProvider } from '@tanstack/react-query';
import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RootStack } from '@/components/navigation/RootStack';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { Toasts } from '@/components/ui/Toasts';
import { colors } from '@/constants/theme';
import { useSession } from '@/hooks/useMe';
import { watchConnectivity } from '@/lib/connectivity';
import { restoreLanguage, useT } from '@/lib/i18n';
import { queryClient } from '@/lib/queryCache';
import { restoreSession } from '@/lib/session';

void SplashScreen.preventAutoHideAsync();
watchConnectivity();
void restoreLanguage().finally(restoreSession).finally(SplashScreen.hideAsync);

export default function RootLayout() {
  const { ready, userId } = useSession();
  const { language } = useT();
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="dark" />
          <OfflineBar />
          {/* Keyed, so that no screen's state passes from one account to the next. */}
          {ready && <RootStack key={userId} />}
          <Toasts />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const t = useT();
  return (
    <EmptyView emoji="🍂" title={t('common.crashed')}>
      <Button label={t('common.retry')} onPress={retry} />
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, width: '100%', maxWidth: 720, alignSelf: 'center', backgroundColor: colors.page },
});
