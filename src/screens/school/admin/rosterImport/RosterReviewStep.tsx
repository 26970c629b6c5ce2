import {
  formatSectionName,
  getSectionKey,
  type RosterEntry,
  type RosterImportSummary,
  type SchoolClass,
  type SchoolStructure,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { Notice } from '../../../../components/common/Notice';
import { RowGroup } from '../../../../components/common/RowGroup';
import { StatisticTile } from '../../../../components/common/StatisticTile';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Grid } from '../../../../components/layout/Grid';
import { Section } from '../../../../components/layout/Section';
import { useFormatters } from '../../../../hooks/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';
import { ClassSheet } from '../classes/ClassSheet';
import { RosterProblems } from './RosterProblems';
import type { RosterDraft } from './useRosterDraft';

const SAMPLE_ENTRY_COUNT = 5;

interface RosterReviewStepProps {
  organizationId: string;
  school: SchoolStructure;
  draft: RosterDraft;
  summary: RosterImportSummary;
}

function PlannedSections({ organizationId, school, summary }: RosterReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const [editedClass, setEditedClass] = useState<SchoolClass>();
  const sections = [...summary.sections].sort(
    (first, second) => second.shortfall - first.shortfall,
  );
  return (
    <Section title={t('school.records.section.listTitle')}>
      <RowGroup>
        {sections.map(section => (
          <ListRow
            key={getSectionKey(section)}
            icon="google-classroom"
            tone={section.shortfall > 0 ? 'danger' : 'primary'}
            title={formatSectionName(section)}
            subtitle={t('students.import.seatsAfter', {
              addedCount: section.addedCount,
              studentCount: section.studentCount + section.addedCount,
              capacity: section.capacity,
            })}
            trailing={section.isNew && <StatusLabel tone="info" label={t('students.import.new')} />}
          >
            {section.shortfall > 0 && (
              <Notice
                tone="danger"
                message={t('school.seats.short', { count: section.shortfall })}
                action={{
                  label: t('students.import.addSeats'),
                  onPress: () =>
                    setEditedClass(school.classes.find(({ id }) => id === section.classId)),
                }}
              />
            )}
          </ListRow>
        ))}
      </RowGroup>
      {editedClass && (
        <ClassSheet
          organizationId={organizationId}
          programs={school.programs}
          schoolClass={editedClass}
          onClose={() => setEditedClass(undefined)}
        />
      )}
    </Section>
  );
}

function SampleEntries({ entries }: { entries: RosterEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Section title={t('students.import.sample')}>
      <RowGroup>
        {entries.slice(0, SAMPLE_ENTRY_COUNT).map(({ rowNumber, name, dateOfBirth, guardians }) => (
          <ListRow
            key={rowNumber}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinDetails(
              dateOfBirth && formatDate(dateOfBirth, 'dayMonthYear'),
              ...guardians.map(guardian => guardian.name),
            )}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function RosterReviewStep(props: RosterReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { entries, problems } = props.draft;
  const { studentCount, guardianCount, existingRowNumbers, namesakeRowNumbers } = props.summary;
  const skippedRowCount = new Set(problems.map(problem => problem.rowNumber)).size;

  return (
    <>
      <Grid columnCount={2} gap={8}>
        <StatisticTile
          icon="account-plus-outline"
          tone="success"
          value={formatNumber(studentCount)}
          label={t('students.import.newStudents')}
        />
        <StatisticTile
          icon="human-male-child"
          tone="info"
          value={formatNumber(guardianCount)}
          label={t('students.import.newGuardians')}
        />
        <StatisticTile
          icon="account-check-outline"
          tone="neutral"
          value={formatNumber(existingRowNumbers.length)}
          label={t('students.import.existing')}
        />
        <StatisticTile
          icon="alert-circle-outline"
          tone={skippedRowCount > 0 ? 'danger' : 'neutral'}
          value={formatNumber(skippedRowCount)}
          label={t('students.import.skipped')}
        />
      </Grid>
      {studentCount === 0 ? (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={t('students.import.nothingNew')}
        />
      ) : (
        <PlannedSections {...props} />
      )}
      <RosterProblems
        problems={problems}
        namesakes={entries.filter(entry => namesakeRowNumbers.includes(entry.rowNumber))}
      />
      {studentCount > 0 && (
        <SampleEntries
          entries={entries.filter(entry => !existingRowNumbers.includes(entry.rowNumber))}
        />
      )}
    </>
  );
}
