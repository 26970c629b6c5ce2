import type { StudentGuardian } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import { joinDetails } from '../../../../utils/joinDetails';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { CallButton } from '../CallButton';
import { GuardianSheet } from './GuardianSheet';

export function GuardiansSection({
  organizationId,
  student,
  isAdmin,
}: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ guardian?: StudentGuardian } | null>(null);
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('students.guardians.add'),
    onPress: () => setSheet({}),
  };

  return (
    <Section title={t('students.guardians.title')} action={isAdmin ? addAction : undefined}>
      <RowGroup>
        {student.guardians.map(guardian => (
          <ListRow
            key={guardian.id}
            leading={<Avatar name={guardian.name} />}
            title={guardian.name}
            subtitle={joinDetails(t(`students.relations.${guardian.relation}`), guardian.email)}
            actions={<CallButton name={guardian.name} phone={guardian.phone} />}
            onPress={isAdmin ? () => setSheet({ guardian }) : undefined}
          >
            {guardian.phone ? (
              <AppText isNumeric variant="caption" color="secondary">
                {guardian.phone}
              </AppText>
            ) : null}
          </ListRow>
        ))}
        {student.guardians.length === 0 && (
          <ListRow icon="human-male-child" tone="neutral" title={t('students.guardians.empty')} />
        )}
      </RowGroup>
      {sheet && (
        <GuardianSheet
          organizationId={organizationId}
          studentId={student.id}
          guardian={sheet.guardian}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}
