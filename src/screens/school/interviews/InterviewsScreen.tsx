import type { Interview } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { FilterChip } from '../../../components/common/FilterChip';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Column, Row } from '../../../components/layout/Flex';
import { Screen } from '../../../components/layout/Screen';
import type { HeaderAction } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useCurrentUser, useHasRole } from '../../../hooks/useCurrentUser';
import { useIsWide } from '../../../hooks/useIsWide';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import type { AgendaKey } from '../../../services/interviewsApi';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import { toNamedOptions } from '../shared/schoolOptions';
import { InterviewHistory } from './InterviewHistory';
import { InterviewSheet } from './InterviewSheet';
import { ProposalSheet } from './ProposalSheet';
import { PublishSlotsSheet } from './PublishSlotsSheet';
import { TeacherAgenda } from './TeacherAgenda';

const LIST_NAMES = ['agenda', 'history'] as const;

type OpenSheet =
  | { name: 'slots' }
  | { name: 'proposal'; interview?: Interview }
  | { name: 'details'; interview: Interview };

export function InterviewsScreen({ route }: RouteScreenProps<'Interviews'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  const isWide = useIsWide();
  const schoolQuery = useGetSchoolQuery(organizationId);
  const [teacherId, setTeacherId] = useState(useCurrentUser()?.id);
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('agenda');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const teachers = schoolQuery.currentData?.teachers ?? [];
  const teacher = teachers.find(({ id }) => id === teacherId) ?? teachers[0];
  const InterviewList = listName === 'agenda' ? TeacherAgenda : InterviewHistory;
  const closeSheet = (): void => setSheet(null);

  const actions: HeaderAction[] = [
    {
      icon: 'calendar-edit-outline',
      label: t('interviews.propose.action'),
      onPress: () => setSheet({ name: 'proposal' }),
    },
    {
      icon: 'plus',
      label: t('interviews.publish.action'),
      isPrimary: true,
      onPress: () => setSheet({ name: 'slots' }),
    },
  ];

  function renderContent(agendaKey: AgendaKey): ReactNode {
    return (
      <>
        <InterviewList
          agendaKey={agendaKey}
          onSelect={interview => setSheet({ name: 'details', interview })}
        />
        {sheet?.name === 'slots' && (
          <PublishSlotsSheet agendaKey={agendaKey} onClose={closeSheet} />
        )}
        {sheet?.name === 'proposal' && (
          <ProposalSheet agendaKey={agendaKey} interview={sheet.interview} onClose={closeSheet} />
        )}
        {sheet?.name === 'details' && (
          <InterviewSheet
            interview={sheet.interview}
            onReschedule={() => setSheet({ ...sheet, name: 'proposal' })}
            onClose={closeSheet}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('interviews.title')}
      isScrollable={false}
      actions={teacher && isWide ? actions : []}
      toolbar={
        teacher && (
          <Row isWrapping>
            {isAdmin && (
              <FilterChip
                label={t('common.roles.teacher')}
                options={toNamedOptions(teachers)}
                value={teacher.id}
                onChange={setTeacherId}
              />
            )}
            <Column isExpanded style={{ minWidth: 180, maxWidth: isWide ? 340 : undefined }}>
              <SegmentedControl
                accessibilityLabel={t('interviews.title')}
                options={LIST_NAMES.map(value => ({
                  value,
                  label: t(`interviews.${value}.title`),
                }))}
                value={listName}
                onChange={setListName}
              />
            </Column>
          </Row>
        )
      }
      footer={
        teacher &&
        !isWide &&
        actions.map(({ label, isPrimary, onPress }) => (
          <Button
            key={label}
            isExpanded
            variant={isPrimary ? 'primary' : 'secondary'}
            label={label}
            onPress={onPress}
          />
        ))
      }
    >
      <QueryView query={schoolQuery} placeholder={<LoadingPlaceholder wideColumnCount={2} />}>
        {() =>
          teacher ? (
            renderContent({ organizationId, teacherId: teacher.id })
          ) : (
            <EmptyState
              icon="human-male-board"
              title={t('interviews.noTeachers.title')}
              message={t('interviews.noTeachers.message')}
              action={{
                label: t('school.checklist.teachers.title'),
                to: { screen: 'Team', params: { organizationId } },
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
