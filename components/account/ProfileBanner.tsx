import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space } from '@/constants/theme';
import type { Verification } from '@/domain/statuses';
import { usePhoto } from '@/hooks/usePhoto';
import { useT } from '@/lib/i18n';

const hues = { pending: colors.amber, verified: colors.success, rejected: colors.error };

type Props = {
  name: string;
  email: string;
  verification: Verification;
  editLabel: string;
  photoKey?: string | null;
};

export function ProfileBanner({ name, email, verification, editLabel, photoKey }: Props) {
  const t = useT();
  const focused = useIsFocused();
  const photo = usePhoto(photoKey);
  return (
    <View style={styles.banner}>
      {focused && <StatusBar style="light" />}
      <View style={styles.ring}>
        {photo ? (
          <Image source={{ uri: photo }} accessibilityLabel={t('account.photo')} style={styles.photo} />
        ) : (
          <Avatar name={name} size={80} />
        )}
      </View>
      <Txt kind="hero" role="heading" color={colors.onDark} center numberOfLines={4}>
        {name}
      </Txt>
      <Txt kind="small" color={colors.onDarkSoft} center>
        {email}
      </Txt>
      <View testID="verification" style={styles.state}>
        <Badge label={t(`account.${verification}`)} hue={hues[verification]} />
      </View>
      <View style={styles.edit}>
        <IconButton
          icon="create-outline"
          label={editLabel}
          onDark
          onPress={() => router.push('/settings/edit')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.xs, padding: space.gutter, paddingTop: space.xxl, backgroundColor: colors.forest },
  ring: {
    alignSelf: 'center',
    padding: 2,
    borderWidth: 3,
    borderRadius: corner.round,
    borderColor: colors.sage,
  },
  photo: { width: 80, height: 80, borderRadius: 40 },
  state: { alignSelf: 'center', marginTop: space.xs },
  edit: { position: 'absolute', top: space.md, right: space.gutter },
});
