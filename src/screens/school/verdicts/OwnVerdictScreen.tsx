import type { StudentSummary, Verdict } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Row } from '../../../components/layout/Flex';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useConfirmedWrite } from '../../../hooks/useConfirmedWrite';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useGetLinkedStudentsQuery } from '../../../services/studentsApi';
import {
  deleteVerdict,
  useGetOwnVerdictQuery,
  type VerdictKey,
} from '../../../services/verdictsApi';
import { VerdictCard } from './VerdictCard';
import { VerdictSheet } from './VerdictSheet';
import { VERDICT_TONES } from './verdictTones';

interface SubmittedVerdictProps {
  verdictKey: VerdictKey;
  verdict: Verdict;
  /** Undefined for a former student who has enrolled again, and may only delete. */
  onEdit: (() => void) | undefined;
}

function SubmittedVerdict({ verdictKey, verdict, onEdit }: SubmittedVerdictProps): ReactNode {
  const { t } = useTranslation();
  const sendConfirmedWrite = useConfirmedWrite();
  const { status, decisionNote } = verdict;

  function requestDeletion(): Promise<void> {
    return sendConfirmedWrite({
      title: t('verdicts.delete.title'),
      message: t('verdicts.delete.message'),
      confirmLabel: t('verdicts.delete.action'),
      write: deleteVerdict(verdictKey),
      savedMessage: t('verdicts.delete.done'),
    });
  }

  return (
    <>
      <Notice tone={VERDICT_TONES[status]} message={t(`verdicts.own.explanations.${status}`)} />
      {decisionNote ? (
        <Notice tone="neutral" icon="message-reply-text-outline" message={decisionNote} />
      ) : null}
      <VerdictCard verdict={verdict}>
        <Row>
          <Button
            isCompact
            isExpanded
            variant="secondary"
            label={t('common.delete')}
            onPress={requestDeletion}
          />
          {onEdit && <Button isCompact isExpanded label={t('common.edit')} onPress={onEdit} />}
        </Row>
      </VerdictCard>
    </>
  );
}

function OwnVerdictView({
  organizationId,
  student,
}: {
  organizationId: string;
  student: StudentSummary;
}): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const verdictKey = { organizationId, studentId: student.id };
  const startEditing = student.status === 'alumni' ? () => setIsEditing(true) : undefined;

  return (
    <QueryView
      query={useGetOwnVerdictQuery(verdictKey)}
      placeholder={<LoadingPlaceholder shape="cards" count={1} />}
    >
      {({ verdict }) => (
        <>
          {verdict ? (
            <SubmittedVerdict verdictKey={verdictKey} verdict={verdict} onEdit={startEditing} />
          ) : (
            <EmptyState
              icon="comment-quote-outline"
              title={t('verdicts.own.prompt')}
              message={
                startEditing ? t('verdicts.own.invitation') : t('verdicts.errors.ALUMNI_ONLY')
              }
              action={startEditing && { label: t('verdicts.own.write'), onPress: startEditing }}
            />
          )}
          {isEditing && (
            <VerdictSheet
              verdictKey={verdictKey}
              verdict={verdict}
              onClose={() => setIsEditing(false)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

export function OwnVerdictScreen({ route }: RouteScreenProps<'OwnVerdict'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  return (
    <Screen isNarrow title={t('verdicts.own.title')}>
      <QueryView query={useGetLinkedStudentsQuery(organizationId)}>
        {students => {
          // A former student may also be a parent here, so the selected child would be wrong.
          const student = students.find(({ role }) => role === 'student');
          return student ? (
            <OwnVerdictView organizationId={organizationId} student={student} />
          ) : (
            <EmptyState
              icon="account-school-outline"
              title={t('students.notLinked.title')}
              message={t('students.notLinked.message')}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
