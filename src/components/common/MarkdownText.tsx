import { detectTextDirection } from '@riwaq/core';
import { useMemo, type ReactNode } from 'react';
import { Linking, Platform, Text, View, type TextStyle } from 'react-native';
import { Renderer, useMarkdown, type MarkedStyles } from 'react-native-marked';
import type { AppTheme } from '../../constants/theme';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';

const SAFE_LINK_PATTERN = /^(https?:|mailto:|tel:)/i;

/** Opens only web, mail and phone links, and loads no remote image. Raw HTML stays text. */
class SafeRenderer extends Renderer {
  link(children: string | ReactNode[], href: string, styles?: TextStyle): ReactNode {
    if (!SAFE_LINK_PATTERN.test(href)) {
      return this.text(children);
    }
    return (
      <Text key={this.getKey()} role="link" style={styles} onPress={() => Linking.openURL(href)}>
        {children}
      </Text>
    );
  }

  image(): ReactNode {
    return null;
  }

  linkImage(): ReactNode {
    return null;
  }
}

/** Laid out in the direction of `markdown` itself, so that bullets and paragraphs agree. */
export function MarkdownText({ markdown }: { markdown: string }): ReactNode {
  const { isDark } = useAppTheme();
  const styles = useStyles(createStyles);
  const renderer = useMemo(() => new SafeRenderer(), []);
  const direction = detectTextDirection(markdown);
  return (
    <View {...(Platform.OS === 'web' ? { dir: direction } : { style: { direction } })}>
      {useMarkdown(markdown, { renderer, styles, colorScheme: isDark ? 'dark' : 'light' })}
    </View>
  );
}

function createStyles({ colors, fonts }: AppTheme): MarkedStyles {
  const body: TextStyle = {
    fontFamily: fonts.medium,
    fontWeight: 'normal',
    fontSize: 15,
    lineHeight: 23,
    color: colors.text,
  };
  const strong: TextStyle = { ...body, fontFamily: fonts.bold };
  const heading: TextStyle = {
    ...strong,
    fontSize: 17,
    lineHeight: 24,
    marginTop: 10,
    marginBottom: 0,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  return {
    text: body,
    li: body,
    em: body,
    strikethrough: body,
    strong,
    link: {
      ...strong,
      color: colors.primary,
      fontStyle: 'normal',
      textDecorationLine: 'underline',
    },
    paragraph: { paddingVertical: 5 },
    h1: { ...heading, fontSize: 20, lineHeight: 26 },
    h2: heading,
    h3: heading,
    h4: strong,
    h5: strong,
    h6: strong,
  };
}
