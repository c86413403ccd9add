import { Linking, StyleSheet } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { colors } from '@/constants/theme';
import { splitLinks } from '@/lib/chat/links';

export function LinkedText({ text }: { text: string }) {
  return (
    <Txt testID="message-text" color={colors.chat.text}>
      {splitLinks(text).map(({ text: part, href }, index) =>
        href ? (
          <Txt
            key={index}
            role="link"
            color={colors.info}
            style={styles.link}
            onPress={() => Linking.openURL(href)}
          >
            {part}
          </Txt>
        ) : (
          part
        ),
      )}
    </Txt>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
