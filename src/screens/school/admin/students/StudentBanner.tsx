import { formatSectionName, type StudentStatus } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandGradient } from '../../../../components/artwork/BrandGradient';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { Card } from '../../../../components/common/Card';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column, Row } from '../../../../components/layout/Flex';
import type { Tone } from '../../../../constants/theme';
import { joinDetails } from '../../../../utils/joinDetails';
import { describeAge } from '../../shared/describeAge';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { useSchoolToday } from '../../shared/useSchoolToday';

const STATUS_TONES: Record<StudentStatus, Tone> = {
  active: 'success',
  alumni: 'info',
  withdrawn: 'warning',
};

export function StudentBanner({ organizationId, student }: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolToday(organizationId);
  return (
    <Card padding={20} style={{ borderWidth: 0 }}>
      <BrandGradient />
      <Row gap={16}>
        <Avatar isOnSky name={student.name} size={68} />
        <Column isExpanded gap={4}>
          <AppText
            role="heading"
            aria-level={2}
            variant="subtitle"
            weight="extrabold"
            color="onSky"
          >
            {student.name}
          </AppText>
          <AppText color="onSky">
            {joinDetails(formatSectionName(student), describeAge(student.dateOfBirth, today))}
          </AppText>
          <Row>
            <StatusLabel
              tone={STATUS_TONES[student.status]}
              label={t(`students.statuses.${student.status}`)}
            />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
