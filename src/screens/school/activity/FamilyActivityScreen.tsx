import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { ChildScreen } from '../shared/ChildScreen';
import { ActivityTimeline } from './ActivityTimeline';

export function FamilyActivityScreen({ route }: RouteScreenProps<'FamilyActivity'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChildScreen
      organizationId={route.params.organizationId}
      title={t('dashboard.activity.title')}
      placeholder={<LoadingPlaceholder count={10} wideColumnCount={2} />}
    >
      {studentKey => <ActivityTimeline {...studentKey} />}
    </ChildScreen>
  );
}
