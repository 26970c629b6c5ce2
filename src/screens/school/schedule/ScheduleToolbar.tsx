import type { SchoolStructure, Term } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../components/common/FilterChip';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Grid } from '../../../components/layout/Grid';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { toNamedOptions } from '../shared/schoolOptions';
import { SectionPicker, TermPicker } from '../shared/SchoolPickers';
import type { ScheduleOwner } from './scheduleDays';

const OWNER_KINDS = ['section', 'teacher'] as const;

interface ScheduleToolbarProps {
  school: SchoolStructure;
  term: Term;
  owner: ScheduleOwner;
}

export function ScheduleToolbar({ school, term, owner }: ScheduleToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  return (
    <Grid wideColumnCount={3}>
      {school.teachers.length > 0 && (
        <SegmentedControl
          accessibilityLabel={t('common.view')}
          options={OWNER_KINDS.map(value => ({ value, label: t(`schedule.views.${value}`) }))}
          value={owner.kind}
          onChange={view => setParams({ view })}
        />
      )}
      <HorizontalScroll>
        {owner.kind === 'section' ? (
          <SectionPicker
            sections={school.sections}
            value={owner.id}
            onChange={sectionId => setParams({ sectionId })}
          />
        ) : (
          <FilterChip
            label={t('school.teacher')}
            options={toNamedOptions(school.teachers)}
            value={owner.id}
            onChange={teacherId => setParams({ teacherId })}
          />
        )}
        <TermPicker
          terms={school.terms}
          value={term.id}
          onChange={termId => setParams({ termId })}
        />
      </HorizontalScroll>
    </Grid>
  );
}
