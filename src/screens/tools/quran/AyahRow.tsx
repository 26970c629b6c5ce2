import { formatAyahReference, type Ayah } from '@riwaq/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../../components/animations/AnimatedPressable';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Column, Row } from '../../../components/layout/Flex';
import { AyahSpan } from '../../../components/quran/AyahSpan';
import { ScriptureText } from '../../../components/quran/ScriptureText';
import type { AppTheme } from '../../../constants/theme';
import { useStyles } from '../../../hooks/useAppTheme';
import { useAyahBookmark } from './useAyahBookmark';

interface AyahRowProps {
  ayah: Ayah;
  fontSize: number;
  onSelect: (ayah: Ayah) => void;
}

export const AyahRow = memo(function AyahRow({
  ayah,
  fontSize,
  onSelect,
}: AyahRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isBookmarked, toggleBookmark } = useAyahBookmark(ayah);
  const reference = formatAyahReference(ayah);

  return (
    <Row
      role="group"
      aria-label={t('tools.quran.ayahNumber', { number: ayah.ayah })}
      align="flex-start"
      gap={0}
      style={[styles.row, isBookmarked && styles.bookmarked]}
    >
      <Column align="center" gap={0} style={styles.margin}>
        <IconButton
          variant="plain"
          icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
          color={isBookmarked ? 'primary' : 'secondary'}
          label={t(isBookmarked ? 'tools.quran.removeBookmarkOf' : 'tools.quran.addBookmarkTo', {
            reference,
          })}
          onPress={toggleBookmark}
        />
        <AppText
          isNumeric
          variant="label"
          weight="medium"
          color="secondary"
          style={styles.reference}
        >
          {reference}
        </AppText>
      </Column>
      <AnimatedPressable
        accessibilityHint={t('tools.quran.tapHint')}
        pressedScale={0.99}
        onPress={() => onSelect(ayah)}
        style={styles.text}
      >
        <ScriptureText fontSize={fontSize}>
          <AyahSpan ayah={ayah} />
        </ScriptureText>
      </AnimatedPressable>
    </Row>
  );
});

function createStyles({ colors, isRightToLeft }: AppTheme) {
  return StyleSheet.create({
    // The margin is on the left in both languages, where the lines of text end.
    row: { flexDirection: isRightToLeft ? 'row-reverse' : 'row', paddingHorizontal: 6 },
    bookmarked: { backgroundColor: colors.primaryTint },
    margin: { paddingVertical: 14 },
    reference: { marginTop: -6, pointerEvents: 'none' },
    text: { flex: 1, paddingHorizontal: 10, paddingTop: 10, paddingBottom: 14, outlineOffset: -3 },
  });
}
