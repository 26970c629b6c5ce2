import {
  formatSectionName,
  getSectionKey,
  type SchoolSection,
  type SchoolStructure,
  type SectionName,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { IconTile } from '../../../../components/common/IconTile';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { TextButton } from '../../../../components/common/TextButton';
import { SelectInput } from '../../../../components/forms/SelectInput';
import { Column, Row } from '../../../../components/layout/Flex';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { joinDetails } from '../../../../utils/joinDetails';
import { describeFreeSeats } from '../../shared/schoolOptions';
import { ClassSheet } from '../classes/ClassSheet';
import type { PlacedGroup, RosterDraft, RosterDraftControls } from './useRosterDraft';

interface PlacementCardProps {
  group: PlacedGroup;
  sections: SchoolSection[];
  onChange: (placement: SectionName) => void;
}

function PlacementCard({ group, sections, onChange }: PlacementCardProps): ReactNode {
  const { t } = useTranslation();
  const { classLabel, sectionLabel, suggestedPlacement, placement, entries } = group;
  const title = joinDetails(classLabel, sectionLabel) || t('students.import.noClass');
  const choices = sections.map(section => ({
    className: section.className,
    sectionName: section.sectionName,
    description: describeFreeSeats(section),
  }));
  const isNew = (section: SectionName): boolean =>
    !sections.map(getSectionKey).includes(getSectionKey(section));
  if (suggestedPlacement && isNew(suggestedPlacement)) {
    choices.unshift({ ...suggestedPlacement, description: t('students.import.willBeCreated') });
  }

  function selectChoice(key: string): void {
    const choice = choices.find(candidate => getSectionKey(candidate) === key);
    if (choice) {
      onChange({ className: choice.className, sectionName: choice.sectionName });
    }
  }

  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="account-multiple-outline" />
        <Column isExpanded gap={0}>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="caption" color="secondary">
            {t('students.studentCount', { count: entries.length })}
          </AppText>
        </Column>
        {!placement && <StatusLabel tone="warning" label={t('students.import.chooseSection')} />}
        {placement && isNew(placement) && (
          <StatusLabel tone="info" label={t('students.import.willBeCreated')} />
        )}
      </Row>
      <SelectInput
        accessibilityLabel={t('students.import.sectionFor', { name: title })}
        options={choices.map(choice => ({
          value: getSectionKey(choice),
          label: formatSectionName(choice),
          description: choice.description,
        }))}
        value={placement && getSectionKey(placement)}
        onChange={selectChoice}
      />
    </Card>
  );
}

interface RosterPlacementStepProps extends Pick<RosterDraftControls, 'updateDraft'> {
  organizationId: string;
  school: SchoolStructure;
  draft: RosterDraft;
}

export function RosterPlacementStep({
  organizationId,
  school,
  draft,
  updateDraft,
}: RosterPlacementStepProps): ReactNode {
  const { t } = useTranslation();
  const [isAddingClass, setIsAddingClass] = useState(false);
  return (
    <>
      <VirtualList
        appearance="cards"
        items={draft.groups}
        getKey={group => group.key}
        header={<AppText color="secondary">{t('students.import.placementHint')}</AppText>}
        footer={
          <TextButton
            label={t('school.records.class.add')}
            onPress={() => setIsAddingClass(true)}
          />
        }
        emptyState={null}
        renderItem={group => (
          <PlacementCard
            group={group}
            sections={school.sections}
            onChange={placement =>
              updateDraft({
                chosenPlacements: { ...draft.chosenPlacements, [group.key]: placement },
              })
            }
          />
        )}
      />
      {isAddingClass && (
        <ClassSheet
          organizationId={organizationId}
          programs={school.programs}
          onClose={() => setIsAddingClass(false)}
        />
      )}
    </>
  );
}
