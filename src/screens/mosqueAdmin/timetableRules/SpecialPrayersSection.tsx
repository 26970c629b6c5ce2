import type { SpecialPrayer } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '../../../components/common/DateTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import type { AdminTimetable } from '../timetable/useAdminTimetable';
import { describePeriod } from './describePeriod';
import { SpecialPrayerSheet } from './SpecialPrayerSheet';

export function SpecialPrayersSection({ admin }: { admin: AdminTimetable }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [openSheet, setOpenSheet] = useState<{ specialPrayer?: SpecialPrayer } | null>(null);
  const { specialPrayers } = admin.timetable;

  return (
    <Section
      title={t('timetable.special.title')}
      action={{
        label: t('common.add'),
        accessibilityLabel: t('timetable.special.add'),
        onPress: () => setOpenSheet({}),
      }}
    >
      <RowGroup>
        {specialPrayers.length === 0 && (
          <ListRow
            icon="star-crescent"
            tone="neutral"
            title={t('timetable.special.empty')}
            subtitle={t('timetable.special.emptyHint')}
            onPress={() => setOpenSheet({})}
          />
        )}
        {specialPrayers.map(specialPrayer => (
          <ListRow
            key={specialPrayer.id}
            leading={
              <DateTile
                date={specialPrayer.startDate}
                tone={specialPrayer.endDate < admin.today ? 'neutral' : 'primary'}
              />
            }
            title={specialPrayer.name}
            subtitle={joinDetails(
              ...specialPrayer.times.map(formatters.formatTime),
              describePeriod(specialPrayer, formatters),
            )}
            onPress={() => setOpenSheet({ specialPrayer })}
          />
        ))}
      </RowGroup>
      {openSheet && (
        <SpecialPrayerSheet admin={admin} {...openSheet} onClose={() => setOpenSheet(null)} />
      )}
    </Section>
  );
}
