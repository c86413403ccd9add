import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import type { Role } from '@/domain/statuses';
import { updateMe } from '@/hooks/updateMe';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { chooseRole } from '@/services/account';

import { LeaveButtons } from './LeaveButtons';
import { Masthead } from './Masthead';
import { Tile } from './Tile';

export function RoleChoice() {
  const t = useT();
  const [role, setRole] = useState<Role>();
  const choose = useWrite(chooseRole, { onDone: updateMe, refresh: ['me'] });
  return (
    <Screen>
      <View style={styles.page}>
        <Masthead icon="people-outline" title={t('account.roleTitle')} />
        <View role="radiogroup" aria-label={t('account.roleTitle')} style={styles.choices}>
          {(['student', 'business'] as const).map((option) => (
            <Tile
              key={option}
              emoji={option === 'student' ? '🎓' : '🏪'}
              title={t(`account.${option}`)}
              text={t(`account.${option}Text`)}
              chosen={role === option}
              onPress={() => setRole(option)}
            />
          ))}
        </View>
        <Notice text={t('account.roleFixed')} />
        <Button
          label={t('common.continue')}
          size="large"
          busy={choose.busy}
          disabled={!role || choose.disabled}
          onPress={() => role && choose.run(role)}
        />
        <LeaveButtons quiet />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  choices: { flexDirection: 'row', gap: space.md },
});
