import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DENSE_MAX_FONT_SCALE, GUTTER, RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppServices } from '../../platform/appServices';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../layout/Flex';
import { InputScrollView } from '../layout/InputScrollView';
import { ScrollListenerContext } from '../layout/ScrollArea';
import { OverlayHost } from './OverlayHost';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Buttons that stay in reach above the keyboard. */
  footer?: ReactNode;
  /** False gives the sheet a fixed height, for content that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog when wide. It is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { ModalContainer } = useAppServices();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  return (
    <ModalContainer
      placement={isWide ? 'center' : 'bottom'}
      accessibilityLabel={title}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.sheet,
          !isScrollable && styles.fixedHeight,
          isWide ? styles.dialog : { marginTop: insets.top + 24, paddingBottom: insets.bottom },
        ]}
      >
        <Row style={styles.header}>
          <Column isExpanded gap={0}>
            <AppText
              role="heading"
              aria-level={2}
              variant="subtitle"
              maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="caption"
                color="secondary"
                maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          <IconButton icon="close" label={t('common.close')} onPress={() => void onClose()} />
        </Row>
        {isScrollable ? (
          <InputScrollView contentContainerStyle={styles.content}>{children}</InputScrollView>
        ) : (
          <Column isExpanded style={styles.fixedContent}>
            <ScrollListenerContext value={undefined}>{children}</ScrollListenerContext>
          </Column>
        )}
        {footer ? (
          <Row gap={12} isWrapping style={styles.footer}>
            {footer}
          </Row>
        ) : null}
      </View>
      <OverlayHost />
    </ModalContainer>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    sheet: {
      flexShrink: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: 560,
      borderTopStartRadius: RADII.sheet,
      borderTopEndRadius: RADII.sheet,
      backgroundColor: colors.background,
    },
    dialog: {
      marginVertical: 32,
      padding: 8,
      borderRadius: RADII.sheet,
      borderWidth: 1,
      borderColor: colors.border,
    },
    fixedHeight: { height: 640 },
    header: { padding: GUTTER, paddingBottom: 12 },
    content: { gap: 16, padding: GUTTER, paddingTop: 4 },
    fixedContent: { paddingHorizontal: GUTTER },
    footer: { padding: GUTTER, paddingTop: 8 },
  });
}
