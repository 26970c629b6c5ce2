import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../components/artwork/Logo';
import { SkyBackground } from '../../components/artwork/SkyBackground';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useIsWide } from '../../hooks/useIsWide';
import { useAndroidBack } from '../../navigation/useAndroidBack';
import { useGoBack } from '../../navigation/useAppNavigation';

interface AuthLayoutProps {
  title: string;
  message?: string;
  children: ReactNode;
}

export function AuthLayout({ title, message, children }: AuthLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const goBack = useGoBack();
  const canGoBack = useNavigation().canGoBack();
  // SignIn is a guest's first screen, from which Back leaves the app.
  useAndroidBack(useRoute().name === 'SignIn' ? undefined : goBack);

  return (
    <ScreenFrame title={title} hasDarkHeader>
      <ScrollArea contentStyle={isWide ? styles.widePage : styles.page}>
        <View style={isWide ? styles.wideHero : [styles.hero, { paddingTop: insets.top + 32 }]}>
          <SkyBackground period="dawn" maxSkylineScale={isWide ? 2.4 : 1} />
          <Row gap={12}>
            {canGoBack && (
              <IconButton
                variant="onSky"
                icon="chevron-left"
                label={t('common.back')}
                onPress={goBack}
              />
            )}
            <Logo size={44} />
            <AppText variant="title" color="onSky">
              {t('common.appName')}
            </AppText>
          </Row>
          <AppText variant={isWide ? 'display' : 'body'} color="onSky">
            {t('auth.tagline')}
          </AppText>
        </View>
        <View style={isWide ? styles.widePanel : styles.panel}>
          {/* In a browser this role renders a form element, which password managers look for. */}
          <Column role="form" gap={16} style={styles.form}>
            <Column gap={4}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message ? <AppText color="secondary">{message}</AppText> : null}
            </Column>
            {children}
          </Column>
        </View>
      </ScrollArea>
    </ScreenFrame>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    page: { gap: 0 },
    hero: { gap: 12, paddingHorizontal: 24, paddingBottom: 130 },
    panel: {
      marginTop: -20,
      paddingTop: 24,
      paddingHorizontal: 24,
      borderTopStartRadius: RADII.sheet,
      borderTopEndRadius: RADII.sheet,
      backgroundColor: colors.background,
    },
    widePage: { flexDirection: 'row', gap: 0, paddingBottom: 0 },
    wideHero: { flex: 1, gap: 48, padding: 56 },
    widePanel: { width: 520, justifyContent: 'center', padding: 56 },
    form: { alignSelf: 'center', width: '100%', maxWidth: 440 },
  });
}
