import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { Screen } from '../../../components/layout/Screen';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useAdminTimetable } from '../timetable/useAdminTimetable';
import { CalculationSection } from './CalculationSection';
import { IqamahRulesSection } from './IqamahRulesSection';
import { JumuahSection } from './JumuahSection';
import { SpecialPrayersSection } from './SpecialPrayersSection';

export function TimetableRulesScreen({ route }: RouteScreenProps<'TimetableRules'>): ReactNode {
  const { t } = useTranslation();
  const query = useAdminTimetable(route.params.organizationId);
  return (
    <Screen
      title={t('timetable.rules.title')}
      subtitle={t('timetable.rules.subtitle')}
      onRefresh={query.refetch}
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder count={10} wideColumnCount={2} />}>
        {admin => (
          <Grid wideColumnCount={2} gap={16}>
            <IqamahRulesSection admin={admin} />
            <Column gap={16}>
              <JumuahSection admin={admin} />
              <SpecialPrayersSection admin={admin} />
              <CalculationSection admin={admin} />
            </Column>
          </Grid>
        )}
      </QueryView>
    </Screen>
  );
}
