import type { PublicVerdict } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Column } from '../../../components/layout/Flex';
import { PersonSummary } from '../shared/PersonSummary';

interface VerdictCardProps {
  verdict: PublicVerdict;
  /** Notes and buttons, below the author. */
  children?: ReactNode;
}

export function VerdictCard({ verdict, children }: VerdictCardProps): ReactNode {
  const { t } = useTranslation();
  const { studentName, graduationYear, text } = verdict;
  return (
    <Card accessibilityLabel={studentName}>
      <Column gap={0} align="flex-start">
        <Icon name="format-quote-open" size={32} color="primary" />
        <AppText selectable variant="heading" weight="medium">
          {text}
        </AppText>
      </Column>
      <PersonSummary
        name={studentName}
        description={
          graduationYear
            ? t('verdicts.graduated', { year: graduationYear })
            : t('common.roles.student')
        }
      />
      {children}
    </Card>
  );
}
