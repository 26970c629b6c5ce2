import { summarizeMarkingSheet, type MarkingSheet } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { Column, Row } from '../../../../components/layout/Flex';
import { Screen } from '../../../../components/layout/Screen';
import type { HeaderAction } from '../../../../components/layout/ScreenHeader';
import { ScrollArea } from '../../../../components/layout/ScrollArea';
import { LIST_PANE_WIDTH } from '../../../../components/layout/SplitView';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { Sheet } from '../../../../components/overlays/Sheet';
import { useConfirmedWrite } from '../../../../hooks/useConfirmedWrite';
import { useIsWide } from '../../../../hooks/useIsWide';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { setAssignmentResult } from '../../../../services/assignmentsApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { describeCycle, describeProgress } from '../assignmentTexts';
import { ResultRow } from '../ResultRow';
import { MarkingPanel } from './MarkingPanel';
import { MarkingSummary } from './MarkingSummary';
import { useMarkingSession, type StudentMarking } from './useMarkingSession';

interface MarkingLayoutProps {
  sheet: MarkingSheet;
  initialStudentId: string | undefined;
}

export function MarkingLayout({ sheet, initialStudentId }: MarkingLayoutProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const sendConfirmedWrite = useConfirmedWrite();
  const session = useMarkingSession(sheet, initialStudentId);
  const { marking, unsavedStudentIds } = session;
  const [isRosterOpen, setIsRosterOpen] = useState(false);
  const assignment = summarizeMarkingSheet(sheet);
  useUnsavedChangesGuard(unsavedStudentIds.length > 0);

  function createClearAction({ student, discardDraft }: StudentMarking): HeaderAction {
    return {
      icon: 'backup-restore',
      label: t('lessons.marking.clear'),
      onPress: () =>
        sendConfirmedWrite({
          title: t('lessons.marking.clearQuestion', { name: student.name }),
          message: t('lessons.marking.clearMessage'),
          confirmLabel: t('lessons.marking.clearConfirm'),
          write: setAssignmentResult(assignment, student, null),
          savedMessage: t('lessons.marking.cleared'),
          onSent: discardDraft,
        }),
    };
  }

  const roster = (
    <VirtualList
      items={sheet.students}
      getKey={student => student.id}
      emptyState={null}
      renderItem={student => (
        <ResultRow
          sheet={sheet}
          student={student}
          hasUnsavedChanges={unsavedStudentIds.includes(student.id)}
          isHighlighted={student.id === marking?.student.id}
          onPress={() => {
            session.selectStudent(student.id);
            setIsRosterOpen(false);
          }}
        />
      )}
    />
  );
  const buttons = marking && (
    <>
      <Button variant="secondary" label={t('lessons.marking.skip')} onPress={marking.skipStudent} />
      <Button
        isExpanded
        label={t('lessons.marking.saveAndNext')}
        trailingIcon="arrow-right"
        isDisabled={!marking.isHeard}
        onPress={marking.saveAndAdvance}
      />
    </>
  );

  return (
    <Screen
      title={describeCycle(assignment)}
      subtitle={joinDetails(assignment.className, describeProgress(assignment))}
      actions={marking?.hasSavedResult ? [createClearAction(marking)] : []}
      toolbar={
        <ProgressBar
          fraction={assignment.markedCount / assignment.studentCount}
          accessibilityLabel={describeProgress(assignment)}
        />
      }
      isScrollable={false}
      footer={!isWide && buttons}
    >
      <Row isExpanded align="stretch" gap={24}>
        {isWide && (
          <Column isExpanded style={{ maxWidth: LIST_PANE_WIDTH }}>
            {roster}
          </Column>
        )}
        <Column style={{ flex: 1.5 }}>
          <ScrollArea>
            {marking ? (
              <MarkingPanel
                assignment={assignment}
                marking={marking}
                onOpenRoster={isWide ? undefined : () => setIsRosterOpen(true)}
              />
            ) : (
              <MarkingSummary assignment={assignment} session={session} />
            )}
            {isWide && <Row gap={12}>{buttons}</Row>}
          </ScrollArea>
        </Column>
      </Row>
      {isRosterOpen && (
        <Sheet
          title={t('students.chooseStudent')}
          isScrollable={false}
          onClose={() => setIsRosterOpen(false)}
        >
          {roster}
        </Sheet>
      )}
    </Screen>
  );
}
