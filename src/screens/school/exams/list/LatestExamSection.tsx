import { formatSectionName, type ExamKey, type ExamOverview } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Column, Row } from '../../../../components/layout/Flex';
import { Section } from '../../../../components/layout/Section';
import { BlocksPlaceholder } from '../../../../components/states/BlocksPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useIsWide } from '../../../../hooks/useIsWide';
import { useGetExamOverviewQuery } from '../../../../services/examsApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { ExamTotalsBanner } from '../results/ExamTotalsBanner';
import { PaperRow } from '../results/PaperRow';

const MAX_PAPER_COUNT = 3;
const WIDE_MAX_PAPER_COUNT = 6;

/** An exam's totals, and the first of the user's papers that still have blanks. */
export function LatestExamSection(examKey: ExamKey): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useAppTheme();
  const paperCount = useIsWide() ? WIDE_MAX_PAPER_COUNT : MAX_PAPER_COUNT;
  const query = useGetExamOverviewQuery(examKey);

  function renderOverview(overview: ExamOverview): ReactNode {
    const { exam, papers } = overview;
    const incompletePapers = papers.filter(
      paper => paper.canRecord && paper.markCount < paper.studentCount,
    );
    return (
      <>
        <ExamTotalsBanner overview={overview} to={{ screen: 'Exam', params: examKey }}>
          <Row style={{ paddingBottom: 12, borderBottomWidth: 1, borderColor: colors.onSkyTint }}>
            <Column isExpanded gap={0}>
              <AppText variant="caption" weight="bold" color="gold">
                {formatDate(exam.date, 'dayMonthYear')}
              </AppText>
              <AppText variant="title" color="onSky">
                {exam.name}
              </AppText>
            </Column>
            <Icon name="chevron-right" color="onSky" />
          </Row>
        </ExamTotalsBanner>
        {incompletePapers.length > 0 && (
          <RowGroup>
            {incompletePapers.slice(0, paperCount).map(paper => (
              <PaperRow
                key={paper.sectionId + paper.subjectId}
                organizationId={examKey.organizationId}
                overview={overview}
                paper={paper}
                title={joinDetails(paper.subjectName, formatSectionName(paper))}
              />
            ))}
          </RowGroup>
        )}
      </>
    );
  }

  return (
    <Section
      title={t('exams.latestExam')}
      action={{ label: t('exams.allMarks'), to: { screen: 'Exam', params: examKey } }}
    >
      <QueryView isCompact query={query} placeholder={<BlocksPlaceholder heights={[150]} />}>
        {renderOverview}
      </QueryView>
    </Section>
  );
}
