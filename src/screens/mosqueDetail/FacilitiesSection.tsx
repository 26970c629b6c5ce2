import type { Facility } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { Row } from '../../components/layout/Flex';
import { Section } from '../../components/layout/Section';
import { FACILITY_ICONS } from '../../constants/icons';

export function FacilitiesSection({ facilities }: { facilities: Facility[] }): ReactNode {
  const { t } = useTranslation();
  if (facilities.length === 0) {
    return null;
  }
  return (
    <Section title={t('finder.detail.facilities')}>
      <Row isWrapping>
        {facilities.map(({ id, kind, name }) => (
          <Chip
            key={id}
            icon={FACILITY_ICONS[kind]}
            label={name || t(`common.facilities.${kind}`)}
          />
        ))}
      </Row>
    </Section>
  );
}
