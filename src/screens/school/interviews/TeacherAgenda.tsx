import {
  formatSectionName,
  type CalendarDate,
  type Interview,
  type InterviewAgenda,
  type InterviewSlot,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Column } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { Section } from '../../../components/layout/Section';
import { VirtualList } from '../../../components/lists/VirtualList';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGetTeacherAgendaQuery, type AgendaKey } from '../../../services/interviewsApi';
import { joinDetails } from '../../../utils/joinDetails';
import { FreeSlotsCard } from './FreeSlotsCard';
import { InterviewStatusLabel } from './InterviewStatusLabel';
import { useInterviewFormatters } from './useInterviewFormatters';

interface TeacherAgendaProps {
  agendaKey: AgendaKey;
  onSelect: (interview: Interview) => void;
}

interface AgendaDay {
  date: CalendarDate;
  interviews: Interview[];
  freeSlots: InterviewSlot[];
}

function listAgendaDays({ interviews, slots }: InterviewAgenda): AgendaDay[] {
  const freeSlots = slots.filter(slot => slot.isFree);
  const dates = new Set([...interviews, ...freeSlots].map(({ date }) => date));
  return [...dates].sort().map(date => ({
    date,
    interviews: interviews.filter(interview => interview.date === date),
    freeSlots: freeSlots.filter(slot => slot.date === date),
  }));
}

function AgendaRow({
  interview,
  onPress,
}: {
  interview: Interview;
  onPress: () => void;
}): ReactNode {
  const { formatTime } = useFormatters();
  return (
    <ListRow
      title={interview.studentName}
      subtitle={joinDetails(
        interview.parentName ?? formatSectionName(interview),
        interview.location,
      )}
      leading={
        <Column gap={2} align="center" style={{ minWidth: 48 }}>
          <AppText isNumeric weight="extrabold" color="primary">
            {formatTime(interview.startTime)}
          </AppText>
          <AppText isNumeric variant="caption" color="secondary">
            {formatTime(interview.endTime)}
          </AppText>
        </Column>
      }
      trailing={<InterviewStatusLabel interview={interview} />}
      onPress={onPress}
    >
      {interview.note !== '' && (
        <AppText variant="caption" numberOfLines={2}>
          {interview.note}
        </AppText>
      )}
    </ListRow>
  );
}

export function TeacherAgenda({ agendaKey, onSelect }: TeacherAgendaProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useInterviewFormatters(agendaKey.organizationId);
  const query = useGetTeacherAgendaQuery(agendaKey);

  function renderDay({ date, interviews, freeSlots }: AgendaDay): ReactNode {
    return (
      <Section title={formatDay(date)}>
        <Grid wideColumnCount={2}>
          {interviews.length > 0 && (
            <RowGroup>
              {interviews.map(interview => (
                <AgendaRow
                  key={interview.id}
                  interview={interview}
                  onPress={() => onSelect(interview)}
                />
              ))}
            </RowGroup>
          )}
          {freeSlots.length > 0 && (
            <FreeSlotsCard agendaKey={agendaKey} date={date} slots={freeSlots} />
          )}
        </Grid>
      </Section>
    );
  }

  return (
    <QueryView query={query} placeholder={<LoadingPlaceholder wideColumnCount={2} />}>
      {agenda => (
        <VirtualList
          items={listAgendaDays(agenda)}
          appearance="cards"
          getKey={day => day.date}
          renderItem={renderDay}
          onRefresh={query.refetch}
          emptyState={
            <EmptyState
              icon="account-voice"
              title={t('interviews.agenda.emptyTitle')}
              message={t('interviews.agenda.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}
