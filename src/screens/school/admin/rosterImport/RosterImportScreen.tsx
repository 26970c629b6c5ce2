import type { RosterImportSummary } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import { EmptyState } from '../../../../components/states/EmptyState';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { InviteGuardiansNotice } from '../students/InviteGuardiansNotice';
import { RosterImportWizard } from './RosterImportWizard';

export function RosterImportScreen({ route }: RouteScreenProps<'RosterImport'>): ReactNode {
  const { t } = useTranslation();
  const { replaceWith } = useAppNavigation();
  const { organizationId } = route.params;
  const [summary, setSummary] = useState<RosterImportSummary | null>(null);

  if (!summary) {
    return <RosterImportWizard organizationId={organizationId} onImported={setSummary} />;
  }
  return (
    <Screen title={t('students.import.title')}>
      <InviteGuardiansNotice organizationId={organizationId} />
      <EmptyState
        icon="check"
        tone="success"
        title={t('students.import.done.title', { count: summary.studentCount })}
        message={t('students.import.done.message')}
        action={{
          label: t('students.import.done.viewStudents'),
          onPress: () => replaceWith({ screen: 'Students', params: { organizationId } }),
        }}
        secondaryAction={{
          label: t('students.import.done.importAnother'),
          onPress: () => setSummary(null),
        }}
      />
    </Screen>
  );
}
