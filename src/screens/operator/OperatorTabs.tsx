import { REVIEW_QUEUES, type ReviewCounts } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { Column } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useFittingColumnCount } from '../../hooks/useFittingColumnCount';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWide } from '../../hooks/useIsWide';

export const OPERATOR_VIEWS = [...REVIEW_QUEUES, 'listings'] as const;
export type OperatorView = (typeof OPERATOR_VIEWS)[number];

/** Fits the longest label, "Registrations". */
const MIN_TAB_WIDTH = 93;

const VIEW_TILES = {
  registration: { icon: 'home-plus-outline', tone: 'primary' },
  claim: { icon: 'account-key-outline', tone: 'info' },
  report: { icon: 'flag-outline', tone: 'danger' },
  listings: { icon: 'mosque-outline', tone: 'success' },
} as const;

interface OperatorTabsProps {
  /** Undefined until they have loaded. */
  counts: ReviewCounts | undefined;
  value: OperatorView;
  onChange: (view: OperatorView) => void;
}

export function OperatorTabs({ counts, value, onChange }: OperatorTabsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  const isCompact = useFittingColumnCount(MIN_TAB_WIDTH, 4) < 4;

  function renderStatus(view: OperatorView): ReactNode {
    const count = view === 'listings' ? undefined : counts?.[view];
    return (
      <AppText
        variant="label"
        weight={count ? 'bold' : 'medium'}
        color={count ? 'warning' : 'secondary'}
      >
        {view === 'listings' && t('onboarding.operator.searchAll')}
        {count === 0 && t('onboarding.operator.allClear')}
        {count ? t('onboarding.operator.waiting', { number: formatNumber(count) }) : null}
      </AppText>
    );
  }

  return (
    <View role="tablist" aria-label={t('onboarding.operator.title')}>
      <Grid columnCount={isCompact ? 2 : 4} wideColumnCount={4} gap={isWide ? 12 : 8}>
        {OPERATOR_VIEWS.map(view => (
          <AnimatedPressable
            key={view}
            role="tab"
            aria-selected={view === value}
            onPress={() => onChange(view)}
            style={[styles.tab, isWide && styles.wideTab, view === value && styles.selected]}
          >
            {!isCompact && <IconTile {...VIEW_TILES[view]} />}
            <Column gap={0} align={isWide ? 'flex-start' : 'center'} style={styles.texts}>
              <AppText variant={isWide ? 'body' : 'label'} weight="bold">
                {t(`onboarding.operator.views.${view}`)}
              </AppText>
              {renderStatus(view)}
            </Column>
          </AnimatedPressable>
        ))}
      </Grid>
    </View>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 6,
      paddingVertical: 10,
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    wideTab: { flexDirection: 'row', gap: 12, paddingHorizontal: 12, paddingVertical: 14 },
    selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    texts: { flexShrink: 1 },
  });
}
