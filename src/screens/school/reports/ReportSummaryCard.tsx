import type { ReportTable } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Column, Row } from '../../../components/layout/Flex';
import { RADII, type AppTheme } from '../../../constants/theme';
import { useStyles } from '../../../hooks/useAppTheme';
import { useIsWide } from '../../../hooks/useIsWide';
import { useSharing } from '../../../hooks/useSharing';
import type { ReportRequest } from '../../../services/reportsApi';

interface ReportSummaryCardProps {
  table: ReportTable;
  request: ReportRequest;
  hint: string | undefined;
}

/** The report's headline figures, with the buttons that export it. */
export function ReportSummaryCard({ table, request, hint }: ReportSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { exportFile } = useSharing();
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  const { title, sectionTitle, period, figures } = table;

  function exportReport(format: 'csv' | 'pdf'): Promise<void> {
    return exportFile({
      path: request.path,
      params: { ...request.params, format },
      name: `${title}, ${sectionTitle}, ${period}`,
      format,
    });
  }

  const exportButtons = (
    <Row>
      <Button
        isCompact
        variant="secondary"
        icon="file-delimited-outline"
        label={t('reports.csv')}
        onPress={() => exportReport('csv')}
      />
      <Button
        isCompact
        isExpanded={!isWide}
        icon="export-variant"
        label={t('reports.exportPdf')}
        onPress={() => exportReport('pdf')}
      />
    </Row>
  );

  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="file-chart-outline" />
        <Column isExpanded gap={0}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="secondary">
            {hint ?? period}
          </AppText>
        </Column>
        {isWide && exportButtons}
      </Row>
      <Row isWrapping align="stretch">
        {figures.map(({ label, text }, index) => (
          <Column
            key={label}
            gap={0}
            align="center"
            style={[styles.figure, index === 0 && styles.headlineFigure]}
          >
            <AppText
              isNumeric
              variant={isWide ? 'title' : 'heading'}
              weight="extrabold"
              color={index === 0 ? 'primary' : 'text'}
            >
              {text}
            </AppText>
            <AppText variant="caption" color="secondary" align="center">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
      {!isWide && exportButtons}
    </Card>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    figure: {
      flexGrow: 1,
      minWidth: '30%',
      padding: 8,
      borderRadius: RADII.tile,
      backgroundColor: colors.background,
    },
    headlineFigure: { backgroundColor: colors.primaryTint },
  });
}
