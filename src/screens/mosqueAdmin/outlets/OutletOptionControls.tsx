import { LANGUAGES, TIME_FORMATS, type OutletOptions } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Column, Row } from '../../../components/layout/Flex';

interface OutletOptionControlsProps {
  options: OutletOptions;
  onChange: (options: OutletOptions) => void;
}

export function OutletOptionControls({ options, onChange }: OutletOptionControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={12} style={{ maxWidth: 480 }}>
      <Column isExpanded>
        <SegmentedControl
          accessibilityLabel={t('outlets.language')}
          options={LANGUAGES.map(value => ({ value, label: t(`outlets.languages.${value}`) }))}
          value={options.language}
          onChange={language => onChange({ ...options, language })}
        />
      </Column>
      <Column isExpanded>
        <SegmentedControl
          accessibilityLabel={t('outlets.timeFormat')}
          options={TIME_FORMATS.map(value => ({ value, label: t(`outlets.timeFormats.${value}`) }))}
          value={options.timeFormat}
          onChange={timeFormat => onChange({ ...options, timeFormat })}
        />
      </Column>
    </Row>
  );
}
