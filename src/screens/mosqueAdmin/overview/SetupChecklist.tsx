import { MOSQUE_SETUP_STEPS, type MosqueSetupStep } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { RowGroup } from '../../../components/common/RowGroup';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { TextButton } from '../../../components/common/TextButton';
import { Column, Row } from '../../../components/layout/Flex';

const COLLAPSED_STEP_COUNT = 3;

const STEP_LINKS = {
  timetable: { icon: 'file-table-outline', screen: 'TimetableImport' },
  iqamah: { icon: 'clock-edit-outline', screen: 'TimetableRules' },
  jumuah: { icon: 'account-group-outline', screen: 'TimetableRules' },
  profile: { icon: 'card-text-outline', screen: 'EditOrganization' },
  facilities: { icon: 'wheelchair-accessibility', screen: 'EditFacilities' },
  staff: { icon: 'badge-account-outline', screen: 'EditStaff' },
  gallery: { icon: 'image-multiple-outline', screen: 'EditGallery' },
  team: { icon: 'account-plus-outline', screen: 'Team' },
} as const;

interface SetupChecklistProps {
  organizationId: string;
  remainingSteps: MosqueSetupStep[];
}

export function SetupChecklist({ organizationId, remainingSteps }: SetupChecklistProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const total = MOSQUE_SETUP_STEPS.length;
  const completedCount = total - remainingSteps.length;
  const title = t('profile.setup.title');
  const visibleSteps = isExpanded
    ? MOSQUE_SETUP_STEPS
    : remainingSteps.slice(0, COLLAPSED_STEP_COUNT);

  function renderStep(step: MosqueSetupStep): ReactNode {
    const { icon, screen } = STEP_LINKS[step];
    const rowProps = {
      title: t(`profile.setup.steps.${step}.title`),
      to: { screen, params: { organizationId } },
    };
    return remainingSteps.includes(step) ? (
      <ListRow
        key={step}
        {...rowProps}
        icon={icon}
        subtitle={t(`profile.setup.steps.${step}.hint`)}
      />
    ) : (
      <ListRow
        key={step}
        {...rowProps}
        icon="check"
        tone="success"
        trailing={<StatusLabel tone="success" label={t('common.done')} />}
      />
    );
  }

  if (remainingSteps.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <Column style={{ padding: 16 }}>
        <Row justify="space-between" isWrapping>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" weight="bold" color="secondary">
            {t('profile.setup.progress', { number: completedCount, total })}
          </AppText>
        </Row>
        <ProgressBar fraction={completedCount / total} accessibilityLabel={title} />
      </Column>
      {visibleSteps.map(renderStep)}
      <TextButton
        label={isExpanded ? t('profile.setup.showFewer') : t('profile.setup.showAll')}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </RowGroup>
  );
}
