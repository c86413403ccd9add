import { Tabs } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UnreadCount } from '@/components/chat/UnreadCount';
import { Icon } from '@/components/ui/Icon';
import { colors, type, wash } from '@/constants/theme';
import type { Role } from '@/domain/statuses';
import { useBadges } from '@/hooks/useBadges';
import { useT } from '@/lib/i18n';

const tabs = {
  student: [
    { route: 'jobs', title: 'jobs', icon: 'search', badge: null },
    { route: 'applications', title: 'applications', icon: 'document-text', badge: 'applications' },
    { route: 'messages', title: 'messages', icon: 'chatbubbles', badge: 'messages' },
    { route: 'profile', title: 'profile', icon: 'person', badge: 'verification' },
  ],
  business: [
    { route: 'adverts', title: 'adverts', icon: 'megaphone', badge: null },
    { route: 'applicants', title: 'applicants', icon: 'people', badge: 'applications' },
    { route: 'inbox', title: 'messages', icon: 'chatbubbles', badge: 'messages' },
    { route: 'business', title: 'business', icon: 'storefront', badge: 'verification' },
  ],
} as const;

export function RoleTabs({ side }: { side: Role }) {
  const t = useT();
  const badges = useBadges();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: styles.label,
        // Four labels share the width and can't wrap. iOS shows one enlarged on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: 64 + bottom }],
      }}
    >
      {tabs[side].map(({ route, title, icon, badge }) => {
        const count = badge ? badges[badge] : 0;
        const label = t(`common.tab.${title}`);
        return (
          <Tabs.Screen
            key={route}
            name={route}
            options={{
              title: label,
              tabBarAccessibilityLabel: count ? `${label}, ${t('chat.unreadCount', { count })}` : label,
              tabBarIcon: ({ color, focused }) => (
                <View style={[styles.patch, focused && styles.lit]}>
                  <Icon name={focused ? icon : `${icon}-outline`} size={22} color={color} />
                  {/* The library's own badge loses its number while it fades. */}
                  <UnreadCount count={count} style={styles.count} />
                </View>
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 4, backgroundColor: colors.page, borderTopColor: colors.outline, elevation: 0 },
  label: { ...type.tiny, fontFamily: 'System', letterSpacing: 0, marginHorizontal: -4 },
  patch: { width: 36, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  lit: { backgroundColor: wash(colors.sage, 0.15) },
  count: { position: 'absolute', top: -5, left: 24 },
});
