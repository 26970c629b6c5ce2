import { getSurah } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { Section } from '../../../components/layout/Section';
import { useFittingColumnCount } from '../../../hooks/useFittingColumnCount';
import { NumberBadge } from './NumberBadge';
import { useQuranLabels } from './useQuranLabels';

/** Al-Kahf, Ya-Sin, Ar-Rahman and Al-Mulk. */
const OFTEN_READ_SURAHS = [18, 36, 55, 67].map(getSurah);

export function OftenReadSection(): ReactNode {
  const { t } = useTranslation();
  const { formatSurahName } = useQuranLabels();
  const columnCount = useFittingColumnCount(170, 2);
  return (
    <Section title={t('tools.quran.oftenRead')}>
      <Grid columnCount={columnCount} wideColumnCount={4}>
        {OFTEN_READ_SURAHS.map(({ number, ayahCount }) => (
          <Card
            key={number}
            padding={8}
            to={{ screen: 'QuranReader', params: { surah: String(number) } }}
          >
            <Row>
              <NumberBadge number={number} />
              <Column isExpanded gap={0}>
                <AppText weight="bold">{formatSurahName(number)}</AppText>
                <AppText variant="caption" color="secondary">
                  {t('tools.quran.ayahCount', { count: ayahCount })}
                </AppText>
              </Column>
            </Row>
          </Card>
        ))}
      </Grid>
    </Section>
  );
}
