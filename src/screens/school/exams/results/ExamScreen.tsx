import { formatSectionName, type ExamOverview, type ExamPaper } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../../components/common/FilterChip';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { Row } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { Screen } from '../../../../components/layout/Screen';
import { ScrollArea } from '../../../../components/layout/ScrollArea';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useHasRole } from '../../../../hooks/useCurrentUser';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useAppNavigation, useGoBack } from '../../../../navigation/useAppNavigation';
import { useGetExamOverviewQuery } from '../../../../services/examsApi';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { ExamSheet } from '../ExamSheet';
import { ExamTotalsBanner } from './ExamTotalsBanner';
import { SectionPapers } from './SectionPapers';
import { SectionResultsTable } from './SectionResultsTable';

const VIEWS = ['subject', 'student'] as const;

/** The first paper of each section. */
function listSections(papers: ExamPaper[]): ExamPaper[] {
  return papers.filter(
    (paper, index) => papers.findIndex(other => other.sectionId === paper.sectionId) === index,
  );
}

export function ExamScreen({ route }: RouteScreenProps<'Exam'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { setParams } = useAppNavigation();
  const goBack = useGoBack();
  const { organizationId, examId } = route.params;
  const examKey = { organizationId, examId };
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  const query = useGetExamOverviewQuery(examKey);
  const terms = useGetSchoolQuery(organizationId, { skip: !isAdmin }).currentData?.terms;
  const [isEditing, setIsEditing] = useState(false);
  const exam = query.currentData?.exam;
  const sections = listSections(query.currentData?.papers ?? []);
  const sectionId = sections.find(
    section => section.sectionId === route.params.sectionId,
  )?.sectionId;

  const toolbar = (
    <Grid wideColumnCount={2} gap={8}>
      <SegmentedControl
        accessibilityLabel={t('exams.view')}
        options={VIEWS.map(value => ({ value, label: t(`exams.views.${value}`) }))}
        value={sectionId ? 'student' : 'subject'}
        onChange={view =>
          setParams({
            sectionId: view === 'student' ? (sectionId ?? sections[0]?.sectionId) : undefined,
          })
        }
      />
      {sectionId ? (
        <Row>
          <FilterChip
            label={t('school.section')}
            options={sections.map(section => ({
              value: section.sectionId,
              label: formatSectionName(section),
            }))}
            value={sectionId}
            onChange={value => setParams({ sectionId: value })}
          />
        </Row>
      ) : null}
    </Grid>
  );

  function renderOverview(overview: ExamOverview): ReactNode {
    if (sections.length === 0) {
      return (
        <EmptyState
          icon="clipboard-text-outline"
          title={t('exams.noPapers.title')}
          message={t(isAdmin ? 'exams.noPapers.admin' : 'exams.noPapers.teacher')}
        />
      );
    }
    if (sectionId) {
      return <SectionResultsTable {...examKey} sectionId={sectionId} />;
    }
    return (
      <ScrollArea onRefresh={query.refetch}>
        <ExamTotalsBanner overview={overview} />
        <Grid wideColumnCount={2}>
          {sections.map(section => (
            <SectionPapers
              key={section.sectionId}
              organizationId={organizationId}
              overview={overview}
              section={section}
            />
          ))}
        </Grid>
      </ScrollArea>
    );
  }

  return (
    <Screen
      title={exam?.name ?? t('exams.exam')}
      subtitle={
        exam &&
        joinDetails(
          formatDate(exam.date, 'dayMonthYear'),
          t('exams.outOf', { maxMarks: exam.maxMarks }),
        )
      }
      actions={
        exam && terms
          ? [{ icon: 'pencil-outline', label: t('exams.edit'), onPress: () => setIsEditing(true) }]
          : []
      }
      toolbar={sections.length > 0 && toolbar}
      isScrollable={false}
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder hasBanner wideColumnCount={2} />}>
        {renderOverview}
      </QueryView>
      {isEditing && terms && (
        <ExamSheet
          organizationId={organizationId}
          terms={terms}
          exam={exam}
          onClose={() => setIsEditing(false)}
          onRemoved={() => {
            setIsEditing(false);
            goBack();
          }}
        />
      )}
    </Screen>
  );
}
