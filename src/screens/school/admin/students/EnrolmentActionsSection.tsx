import type { StudentDepartureInput } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import { useConfirmedWrite } from '../../../../hooks/useConfirmedWrite';
import { useGoBack } from '../../../../navigation/useAppNavigation';
import { deleteStudent, recordDepartures } from '../../../../services/studentRecordsApi';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { ReenrolmentSheet } from './ReenrolmentSheet';

export function EnrolmentActionsSection({
  organizationId,
  student,
}: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const sendConfirmedWrite = useConfirmedWrite();
  const [isReenrolling, setIsReenrolling] = useState(false);
  const { id: studentId, name, sectionId } = student;
  const isActive = student.status === 'active';

  function requestDeparture(status: StudentDepartureInput['status']): Promise<void> {
    return sendConfirmedWrite({
      title: t(`students.departure.${status}.title`, { name }),
      message: t(`students.departure.${status}.message`),
      confirmLabel: t(`students.departure.${status}.confirm`),
      isDestructive: status === 'withdrawn',
      write: recordDepartures(organizationId, { status, studentIds: [studentId] }),
      savedMessage: t(`students.departure.${status}.done`, { name }),
    });
  }

  function requestDeletion(): Promise<void> {
    return sendConfirmedWrite({
      title: t('students.delete.title', { name }),
      message: t('students.delete.message'),
      confirmLabel: t('common.delete'),
      write: deleteStudent({ organizationId, studentId }, name),
      savedMessage: t('school.removed', { name }),
      onSent: goBack,
    });
  }

  return (
    <Section title={t('students.enrolment')}>
      <RowGroup>
        {isActive && (
          <ListRow
            icon="swap-horizontal"
            title={t('students.move.single')}
            to={{ screen: 'MoveStudents', params: { organizationId, sectionId, studentId } }}
          />
        )}
        {isActive && (
          <ListRow
            icon="school-outline"
            tone="info"
            title={t('students.departure.alumni.action')}
            onPress={() => requestDeparture('alumni')}
          />
        )}
        {isActive && (
          <ListRow
            icon="account-arrow-right-outline"
            tone="warning"
            title={t('students.departure.withdrawn.action')}
            onPress={() => requestDeparture('withdrawn')}
          />
        )}
        {!isActive && (
          <ListRow
            icon="account-plus-outline"
            tone="success"
            title={t('students.reenrol.action')}
            onPress={() => setIsReenrolling(true)}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('common.delete')}
          subtitle={t('students.delete.hint')}
          onPress={requestDeletion}
        />
      </RowGroup>
      {isReenrolling && (
        <ReenrolmentSheet
          organizationId={organizationId}
          student={student}
          onClose={() => setIsReenrolling(false)}
        />
      )}
    </Section>
  );
}
