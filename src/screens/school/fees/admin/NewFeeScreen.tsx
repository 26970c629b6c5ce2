import type { CalendarDate, SchoolStructure } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import { EmptyState } from '../../../../components/states/EmptyState';
import { QueryView } from '../../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { NewFeeForm } from './NewFeeForm';

/** A fee needs a class, and a term that has not ended. */
function findMissingRecord(
  { classes, terms }: SchoolStructure,
  today: CalendarDate,
): 'class' | 'term' | undefined {
  if (classes.length === 0) {
    return 'class';
  }
  return terms.some(term => term.endDate >= today) ? undefined : 'term';
}

export function NewFeeScreen({ route }: RouteScreenProps<'NewFee'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const today = useSchoolToday(organizationId);
  const query = useGetSchoolQuery(organizationId);
  const school = query.currentData;
  const missingRecord = school && findMissingRecord(school, today);

  if (school && !missingRecord) {
    return <NewFeeForm organizationId={organizationId} school={school} today={today} />;
  }
  return (
    <Screen title={t('fees.fee.add')}>
      <QueryView query={query}>
        {() =>
          missingRecord && (
            <EmptyState
              icon="cash-multiple"
              title={t(`fees.missing.${missingRecord}.title`)}
              message={t(`fees.missing.${missingRecord}.message`)}
              action={{
                label: t(`fees.missing.${missingRecord}.action`),
                to: {
                  screen: missingRecord === 'class' ? 'Classes' : 'SchoolSetup',
                  params: { organizationId },
                },
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
