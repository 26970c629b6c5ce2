import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../components/common/FilterChip';
import { Row } from '../../../components/layout/Flex';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { toNamedOptions, toSectionOptions } from '../shared/schoolOptions';
import type { ScheduleOwnerProps } from './scheduleDays';

/** Chooses whose timetable is shown. The filled chip names the current owner. */
export function ScheduleToolbar({ school, owner }: ScheduleOwnerProps): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  return (
    <Row isWrapping style={{ rowGap: 0 }}>
      <FilterChip<string | null>
        label={t('schedule.views.section')}
        options={toSectionOptions(school.sections)}
        value={owner.kind === 'section' ? owner.id : null}
        onChange={sectionId => setParams({ view: 'section', sectionId: sectionId ?? undefined })}
      />
      {school.teachers.length > 0 && (
        <FilterChip<string | null>
          label={t('schedule.views.teacher')}
          options={toNamedOptions(school.teachers)}
          value={owner.kind === 'teacher' ? owner.id : null}
          onChange={teacherId => setParams({ view: 'teacher', teacherId: teacherId ?? undefined })}
        />
      )}
    </Row>
  );
}
