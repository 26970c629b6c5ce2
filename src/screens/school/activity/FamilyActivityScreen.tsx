import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { ChildScreen } from '../shared/ChildScreen';
import { ActivityTimeline } from './ActivityTimeline';

export function FamilyActivityScreen({ route }: RouteScreenProps<'FamilyActivity'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChildScreen organizationId={route.params.organizationId} title={t('dashboard.activity.title')}>
      {studentKey => <ActivityTimeline {...studentKey} />}
    </ChildScreen>
  );
}
