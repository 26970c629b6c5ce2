import { formatWeekday, isDateInRange, SCHOOL_CURRENCIES, type SchoolStructure } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '../../../../components/common/DateTile';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Section } from '../../../../components/layout/Section';
import { useFormatters } from '../../../../hooks/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';
import { useDateRangeFormatter } from '../../shared/useDateRangeFormatter';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { RecordListSection } from '../RecordListSection';
import { DateRangeSheet } from './DateRangeSheet';
import { ProgramSheet } from './ProgramSheet';
import { SchoolSettingsSheet } from './SchoolSettingsSheet';

interface SetupSectionProps {
  organizationId: string;
  school: SchoolStructure;
}

export function SchoolSettingsSection({ organizationId, school }: SetupSectionProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const { hasSavedSettings, teachingWeekdays } = school;
  const currency = SCHOOL_CURRENCIES.find(code => code === school.currency);

  return (
    <Section title={t('school.settings.title')}>
      <RowGroup>
        <ListRow
          icon="calendar-week-outline"
          title={t('school.settings.weekdays')}
          subtitle={
            hasSavedSettings
              ? joinDetails(
                  ...teachingWeekdays.map(weekday =>
                    formatWeekday(weekday, 'weekdayShort', language),
                  ),
                )
              : t('school.notSet')
          }
          onPress={() => setIsEditing(true)}
        />
        <ListRow
          icon="cash-multiple"
          tone="success"
          title={t('school.settings.currency')}
          subtitle={
            hasSavedSettings && currency ? t(`school.currencies.${currency}`) : t('school.notSet')
          }
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && (
        <SchoolSettingsSheet
          organizationId={organizationId}
          school={school}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}

export function DateRangesSection({
  organizationId,
  school,
  kind,
}: SetupSectionProps & { kind: 'term' | 'holiday' }): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolToday(organizationId);
  const formatDateRange = useDateRangeFormatter();
  const records = kind === 'term' ? school.terms : school.holidays;
  const pastRecords = records.filter(record => record.endDate < today).reverse();
  return (
    <RecordListSection
      kind={kind}
      records={[...records.filter(record => record.endDate >= today), ...pastRecords]}
      renderRow={(record, openSheet) => (
        <ListRow
          key={record.id}
          leading={
            <DateTile
              date={record.startDate}
              tone={record.endDate < today ? 'neutral' : 'primary'}
            />
          }
          title={record.name}
          subtitle={formatDateRange(record)}
          trailing={
            isDateInRange(today, record) && <StatusLabel tone="success" label={t('school.now')} />
          }
          onPress={openSheet}
        />
      )}
      renderSheet={(record, closeSheet) => (
        <DateRangeSheet
          organizationId={organizationId}
          kind={kind}
          record={record}
          onClose={closeSheet}
        />
      )}
    />
  );
}

export function ProgramsSection({ organizationId, school }: SetupSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordListSection
      kind="program"
      records={school.programs}
      renderRow={({ id, name, isAcceptingApplications }, openSheet) => (
        <ListRow
          key={id}
          icon="school-outline"
          tone={isAcceptingApplications ? 'info' : 'neutral'}
          title={name}
          subtitle={t(isAcceptingApplications ? 'school.programs.open' : 'school.programs.closed')}
          onPress={openSheet}
        />
      )}
      renderSheet={(program, closeSheet) => (
        <ProgramSheet organizationId={organizationId} program={program} onClose={closeSheet} />
      )}
    />
  );
}
