import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Rise } from '@/components/ui/Rise';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space } from '@/constants/theme';

export function Masthead({ icon, title, text }: { icon: IconName; title: string; text?: string }) {
  return (
    <Rise style={styles.masthead}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} />
      </View>
      <Txt kind="page" role="heading" center>
        {title}
      </Txt>
      {text ? (
        <Txt color={colors.secondary} center>
          {text}
        </Txt>
      ) : null}
    </Rise>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  disc: {
    padding: 18,
    borderRadius: corner.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.tinted,
  },
});
