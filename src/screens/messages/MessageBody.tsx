import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '../../components/common/AppText';

/** Leaves out the punctuation that follows an address, and the U+2069 that isolateText appends. */
const WEB_ADDRESS_PATTERN = /(https?:\/\/[^\s\u2069]*[^\s\u2069.,;:!?)"'’”،؟])/;

function WebLink({ url }: { url: string }): ReactNode {
  return (
    <AppText
      role="link"
      color="primary"
      onPress={() => Linking.openURL(url).catch(console.error)}
      style={[styles.body, styles.link]}
    >
      {url}
    </AppText>
  );
}

/** Plain text in which web addresses can be opened. */
export function MessageBody({
  text,
  align,
}: {
  text: string;
  align: AppTextProps['align'];
}): ReactNode {
  // Splitting on a capturing pattern puts the matches at the odd indexes.
  const parts = text.split(WEB_ADDRESS_PATTERN);
  return (
    <AppText selectable align={align} style={styles.body}>
      {parts.map((part, index) => (index % 2 === 1 ? <WebLink key={index} url={part} /> : part))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  body: { fontSize: 16, lineHeight: 26 },
  link: { textDecorationLine: 'underline' },
});
