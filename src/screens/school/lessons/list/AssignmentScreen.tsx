import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useAppNavigation, useGoBack } from '../../../../navigation/useAppNavigation';
import { AssignmentDetail } from './AssignmentDetail';

export function AssignmentScreen({ route }: RouteScreenProps<'Assignment'>): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const goBack = useGoBack();
  return (
    <Screen isNarrow title={t('lessons.assignment')} isScrollable={false}>
      <AssignmentDetail
        assignmentKey={route.params}
        onNextSaved={({ id }) => setParams({ assignmentId: id })}
        onRemoved={goBack}
      />
    </Screen>
  );
}
