import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { ChildScreen } from '../../shared/ChildScreen';
import { StudentMarksView } from './StudentMarksView';

export function FamilyMarksScreen({ route }: RouteScreenProps<'FamilyMarks'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChildScreen organizationId={route.params.organizationId} title={t('exams.marks')}>
      {studentKey => <StudentMarksView {...studentKey} />}
    </ChildScreen>
  );
}
