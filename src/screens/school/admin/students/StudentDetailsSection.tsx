import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { CallButton } from '../CallButton';

export function StudentDetailsSection({ student }: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { dateOfBirth, emergencyPhone, medicalNote } = student;
  return (
    <Section title={t('students.details')}>
      <RowGroup>
        <ListRow
          icon="medical-bag"
          tone={medicalNote ? 'danger' : 'neutral'}
          title={t('students.medicalNote')}
        >
          <AppText variant="caption" color={medicalNote ? 'danger' : 'secondary'}>
            {medicalNote || t('students.noneRecorded')}
          </AppText>
        </ListRow>
        <ListRow
          icon="phone-outline"
          tone="warning"
          title={t('students.emergencyPhone')}
          actions={<CallButton name={emergencyPhone} phone={emergencyPhone} />}
        >
          <AppText isNumeric={emergencyPhone !== ''} variant="caption" color="secondary">
            {emergencyPhone || t('students.noneRecorded')}
          </AppText>
        </ListRow>
        <ListRow
          icon="gift-outline"
          tone="info"
          title={t('students.dateOfBirth')}
          subtitle={
            dateOfBirth ? formatDate(dateOfBirth, 'dayMonthYear') : t('students.noneRecorded')
          }
        />
      </RowGroup>
    </Section>
  );
}
