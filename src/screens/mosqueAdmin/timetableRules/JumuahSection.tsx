import type { JumuahSchedule } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { PRAYER_ICONS } from '../../../constants/icons';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import type { AdminTimetable } from '../timetable/useAdminTimetable';
import { describePeriod } from './describePeriod';
import { JumuahSheet } from './JumuahSheet';

export function JumuahSection({ admin }: { admin: AdminTimetable }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [openSheet, setOpenSheet] = useState<{ schedule?: JumuahSchedule } | null>(null);
  const schedules = admin.timetable.jumuahSchedules;

  return (
    <Section
      title={t('prayer.names.jumuah')}
      action={{
        label: t('common.add'),
        accessibilityLabel: t('timetable.jumuah.add'),
        onPress: () => setOpenSheet({}),
      }}
    >
      <RowGroup>
        {schedules.length === 0 && (
          <ListRow
            icon={PRAYER_ICONS.jumuah}
            tone="neutral"
            title={t('timetable.jumuah.empty')}
            subtitle={t('timetable.jumuah.emptyHint')}
            onPress={() => setOpenSheet({})}
          />
        )}
        {schedules.map(schedule => (
          <ListRow
            key={schedule.startDate}
            icon={PRAYER_ICONS.jumuah}
            tone={schedule.endDate && schedule.endDate < admin.today ? 'neutral' : 'success'}
            title={joinDetails(...schedule.times.map(formatters.formatTime))}
            subtitle={describePeriod(schedule, formatters)}
            onPress={() => setOpenSheet({ schedule })}
          />
        ))}
      </RowGroup>
      {openSheet && <JumuahSheet admin={admin} {...openSheet} onClose={() => setOpenSheet(null)} />}
    </Section>
  );
}
