import { calculateShortfall, formatSectionName, type RosterStudent } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { Chip } from '../../../../components/common/Chip';
import { ListRow } from '../../../../components/common/ListRow';
import { Notice } from '../../../../components/common/Notice';
import { RowGroup } from '../../../../components/common/RowGroup';
import { TextButton } from '../../../../components/common/TextButton';
import { Column, Row } from '../../../../components/layout/Flex';
import { Section } from '../../../../components/layout/Section';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { QueryView } from '../../../../components/states/QueryView';
import { joinDetails } from '../../../../utils/joinDetails';
import { toggleItem } from '../../../../utils/toggleItem';
import { SectionChoice } from './SectionChoice';
import { GRADUATION_TARGET, type MigrationDraft } from './useMigrationDraft';

interface StepProps {
  draft: MigrationDraft;
}

function NoStudentsState({ draft: { organizationId } }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account-group-outline"
      title={t('students.move.empty.title')}
      message={t('students.move.empty.message')}
      action={{
        label: t('students.title'),
        to: { screen: 'Students', params: { organizationId } },
      }}
    />
  );
}

export function SourceStep({ draft }: StepProps): ReactNode {
  const { t } = useTranslation();
  const sections = draft.sections.filter(section => section.studentCount > 0);
  if (sections.length === 0) {
    return <NoStudentsState draft={draft} />;
  }
  return (
    <>
      <Column role="radiogroup" aria-label={t('students.move.steps.source')}>
        <RowGroup>
          {sections.map(section => (
            <ListRow
              key={section.id}
              icon="google-classroom"
              title={formatSectionName(section)}
              subtitle={t('students.studentCount', { count: section.studentCount })}
              selection={{ role: 'radio', isChecked: section === draft.source }}
              onPress={() => draft.selectSource(section.id)}
            />
          ))}
        </RowGroup>
      </Column>
      {sections.length > 1 && <Notice message={t('students.move.orderHint')} />}
    </>
  );
}

export function StudentSelectionStep({ draft }: StepProps): ReactNode {
  const { t } = useTranslation();
  const selectedIds = draft.students.map(student => student.id);

  function renderHeader(roster: RosterStudent[]): ReactNode {
    const isEveryoneSelected = selectedIds.length === roster.length;
    return (
      <Row>
        <AppText weight="bold" style={{ flex: 1 }}>
          {joinDetails(
            draft.source && formatSectionName(draft.source),
            t('students.move.selected', { total: selectedIds.length }),
          )}
        </AppText>
        <TextButton
          label={isEveryoneSelected ? t('students.move.selectNone') : t('students.move.selectAll')}
          onPress={() =>
            draft.selectStudents(isEveryoneSelected ? [] : roster.map(student => student.id))
          }
        />
      </Row>
    );
  }

  return (
    <QueryView query={draft.rosterQuery}>
      {roster => (
        <Column isExpanded gap={4}>
          {roster.length > 0 && renderHeader(roster)}
          <VirtualList
            items={roster}
            getKey={student => student.id}
            emptyState={<NoStudentsState draft={draft} />}
            renderItem={({ id, name }) => (
              <ListRow
                leading={<Avatar name={name} />}
                title={name}
                selection={{ role: 'checkbox', isChecked: selectedIds.includes(id) }}
                onPress={() => draft.selectStudents(toggleItem(selectedIds, id))}
              />
            )}
          />
        </Column>
      )}
    </QueryView>
  );
}

function SelectionRow({
  draft: { students, source },
  actions,
}: StepProps & { actions?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="account-multiple-outline"
      title={t('students.studentCount', { count: students.length })}
      subtitle={source && t('students.move.from', { section: formatSectionName(source) })}
      actions={actions}
    />
  );
}

export function TargetStep({
  draft,
  onChangeStudents,
}: StepProps & { onChangeStudents: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <SelectionRow
          draft={draft}
          actions={<TextButton label={t('common.change')} onPress={onChangeStudents} />}
        />
      </RowGroup>
      <Column role="radiogroup" aria-label={t('students.move.steps.target')}>
        {draft.sections
          .filter(section => section !== draft.source)
          .map(section => (
            <SectionChoice
              key={section.id}
              section={section}
              addedCount={draft.students.length}
              isChecked={section === draft.target}
              onPress={() => draft.selectTarget(section.id)}
            />
          ))}
        <RowGroup>
          <ListRow
            icon="school-outline"
            tone="info"
            title={t('students.departure.alumni.action')}
            subtitle={t('students.move.graduateHint')}
            selection={{ role: 'radio', isChecked: draft.isGraduation }}
            onPress={() => draft.selectTarget(GRADUATION_TARGET)}
          />
        </RowGroup>
      </Column>
    </>
  );
}

export function MigrationReviewStep({ draft }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { target, students } = draft;
  const shortfall = target ? calculateShortfall(target, students.length) : 0;
  return (
    <>
      <RowGroup>
        <SelectionRow draft={draft} />
        {target ? (
          <ListRow
            icon="arrow-right"
            tone="success"
            title={t('students.move.to', { section: formatSectionName(target) })}
            subtitle={t('students.move.seatsAfter', {
              studentCount: target.studentCount + students.length,
              capacity: target.capacity,
            })}
          />
        ) : (
          <ListRow
            icon="school-outline"
            tone="info"
            title={t('students.departure.alumni.action')}
            subtitle={t('students.move.graduateHint')}
          />
        )}
      </RowGroup>
      {shortfall > 0 ? (
        <Notice tone="danger" message={t('school.seats.short', { count: shortfall })} />
      ) : (
        <Notice icon="history" message={t('students.move.historyHint')} />
      )}
      <Section title={t('students.title')}>
        <Row isWrapping>
          {students.map(student => (
            <Chip key={student.id} label={student.name} />
          ))}
        </Row>
      </Section>
    </>
  );
}
