import type { CalendarDate, InterviewSlot } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { TextButton } from '../../../components/common/TextButton';
import { Column, Row } from '../../../components/layout/Flex';
import { useConfirmedWrite } from '../../../hooks/useConfirmedWrite';
import { removeSlot, removeSlotsOnDate, type AgendaKey } from '../../../services/interviewsApi';
import type { WriteThunk } from '../../../store/writeQueue/submitWrite';
import { SlotGrid } from './SlotGrid';
import { useInterviewFormatters } from './useInterviewFormatters';

interface FreeSlotsCardProps {
  agendaKey: AgendaKey;
  date: CalendarDate;
  slots: InterviewSlot[];
}

export function FreeSlotsCard({ agendaKey, date, slots }: FreeSlotsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatStart, formatDay } = useInterviewFormatters(agendaKey.organizationId);
  const sendConfirmedWrite = useConfirmedWrite();

  function requestRemoval(title: string, time: string, write: WriteThunk): Promise<void> {
    return sendConfirmedWrite({
      title,
      message: t('interviews.remove.message', { time }),
      confirmLabel: t('common.remove'),
      write,
      savedMessage: t('interviews.remove.done'),
    });
  }

  return (
    <Card>
      <Row>
        <Column isExpanded gap={0}>
          <AppText weight="bold">{t('interviews.freeSlots', { count: slots.length })}</AppText>
          <AppText variant="caption" color="secondary">
            {t('interviews.remove.hint')}
          </AppText>
        </Column>
        <TextButton
          label={t('interviews.remove.all')}
          onPress={() =>
            requestRemoval(
              t('interviews.remove.allTitle'),
              formatDay(date),
              removeSlotsOnDate(agendaKey, date),
            )
          }
        />
      </Row>
      <SlotGrid
        slots={slots}
        getActionLabel={slot => t('interviews.remove.one', { time: formatStart(slot) })}
        onPress={slot =>
          requestRemoval(
            t('interviews.remove.oneTitle'),
            formatStart(slot),
            removeSlot(agendaKey, slot.id),
          )
        }
      />
    </Card>
  );
}
