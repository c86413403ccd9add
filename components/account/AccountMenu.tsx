import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/theme';
import { chooseLanguage, languageOverride, useT } from '@/lib/i18n';
import { useObservable } from '@/lib/observable';
import { languageNames, LANGUAGES } from '@/locales/languages';

/** The rows that both roles have, under those in `children`. */
export function AccountMenu({ children }: { children: ReactNode }) {
  const t = useT();
  const override = useObservable(languageOverride);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Card style={styles.menu}>{children}</Card>
      <Card style={styles.menu}>
        <MenuRow icon="ban-outline" label={t('account.blocked')} onPress={() => router.push('/blocked')} />
        <MenuRow
          icon="eye-off-outline"
          label={t('account.hiddenChats')}
          onPress={() => router.push('/hidden-chats')}
        />
        <MenuRow
          icon="language-outline"
          label={t('account.language')}
          detail={languageNames[t.language]}
          onPress={() => setChoosing(true)}
        />
        <MenuRow
          icon="key-outline"
          label={t('account.changePassword')}
          onPress={() => router.push('/settings/password')}
        />
      </Card>
      <Sheet open={choosing} title={t('account.language')} onClose={() => setChoosing(false)}>
        <View role="radiogroup" aria-label={t('account.language')} style={styles.languages}>
          {[null, ...LANGUAGES].map((language) => (
            <Chip
              key={language}
              role="radio"
              label={language ? languageNames[language] : t('account.phoneLanguage')}
              chosen={language === override}
              onPress={() => {
                void chooseLanguage(language);
                setChoosing(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  menu: { padding: 0, gap: 0, overflow: 'hidden' },
  languages: { gap: space.sm },
});
