import type { CalendarDate, SchoolStructure } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { NewFeeForm } from './NewFeeForm';

/** A fee needs a class, a term that has not ended, and a currency, which it then fixes. */
function findMissingRecord(
  { classes, terms, hasSavedSettings }: SchoolStructure,
  today: CalendarDate,
): 'class' | 'currency' | 'term' | undefined {
  if (classes.length === 0) {
    return 'class';
  }
  if (!hasSavedSettings) {
    return 'currency';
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
      <QueryView
        query={query}
        placeholder={<LoadingPlaceholder shape="fields" count={6} wideColumnCount={2} />}
      >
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
