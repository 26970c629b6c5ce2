import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../components/layout/Flex';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { GUTTER, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { MapInsets } from '../../platform/streetMap';
import { ResultsSheet, type SheetDetentProps } from './ResultsSheet';

const HALF_OFFSET_FRACTION = 0.5;
const COLLAPSED_SHEET_HEIGHT = 68;
const WIDE_MAP_INSETS = { top: GUTTER, bottom: GUTTER };

export interface FinderLayoutProps {
  toolbar: ReactNode;
  header: ReactNode;
  list: ReactNode;
  renderMap: (insets: MapInsets) => ReactNode;
}

export function PhoneFinderLayout({
  toolbar,
  header,
  list,
  renderMap,
  ...detentProps
}: FinderLayoutProps & SheetDetentProps): ReactNode {
  const styles = useStyles(createStyles);
  const safeAreaInsets = useSafeAreaInsets();
  const { height, onLayout } = useLayoutSize();
  const toolbarSize = useLayoutSize();

  const offsets = {
    expanded: toolbarSize.height,
    half: Math.max(toolbarSize.height, height * HALF_OFFSET_FRACTION),
    collapsed: height - COLLAPSED_SHEET_HEIGHT,
  };
  const mapBottom = detentProps.detent === 'collapsed' ? offsets.collapsed : offsets.half;

  return (
    <View onLayout={onLayout} style={styles.mapArea}>
      <View
        onLayout={toolbarSize.onLayout}
        style={[styles.floatingToolbar, { paddingTop: safeAreaInsets.top + 12 }]}
      >
        {toolbar}
      </View>
      {renderMap({ top: toolbarSize.height, bottom: height - mapBottom })}
      <ResultsSheet {...detentProps} offsets={offsets} header={header}>
        {list}
      </ResultsSheet>
    </View>
  );
}

export function WideFinderLayout({
  toolbar,
  header,
  list,
  renderMap,
}: FinderLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const safeAreaInsets = useSafeAreaInsets();
  return (
    <Row isExpanded align="stretch" gap={0}>
      <Column gap={4} style={[styles.sidePanel, { paddingTop: safeAreaInsets.top + 24 }]}>
        <Column style={styles.sideToolbar}>
          <ScreenHeader title={t('finder.title')} />
          {toolbar}
        </Column>
        {header}
        {list}
      </Column>
      <View style={styles.mapArea}>{renderMap(WIDE_MAP_INSETS)}</View>
    </Row>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    mapArea: { flex: 1, overflow: 'hidden', backgroundColor: colors.muted },
    floatingToolbar: {
      zIndex: 1,
      paddingHorizontal: GUTTER,
      paddingBottom: 8,
      pointerEvents: 'box-none',
    },
    sidePanel: {
      width: '40%',
      minWidth: 390,
      maxWidth: 480,
      paddingHorizontal: 8,
      borderEndWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    sideToolbar: { paddingHorizontal: GUTTER },
  });
}
