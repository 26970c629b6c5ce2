import { passageFormSchema, type Passage } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { useAppForm } from '../../../../hooks/useAppForm';
import { PassageFields } from '../passage/PassageFields';
import type { StudentMarking } from './useMarkingSession';

interface OwnPassageSheetProps {
  /** The passage that the student is currently marked on. */
  passage: Passage;
  marking: StudentMarking;
  onClose: () => void;
}

export function OwnPassageSheet({ passage, marking, onClose }: OwnPassageSheetProps): ReactNode {
  const { t } = useTranslation();

  function setOwnPassage(ownPassage: Passage | null): void {
    marking.updateValues({ ownPassage });
    onClose();
  }

  const form = useAppForm({
    schema: passageFormSchema,
    defaultValues: { passage },
    onSubmit: async values => setOwnPassage(values.passage),
  });
  const resetAction = {
    label: t('lessons.marking.useClassPassage'),
    onPress: () => setOwnPassage(null),
  };

  return (
    <FormSheet
      form={form}
      title={t('lessons.marking.ownPassage')}
      subtitle={t('lessons.marking.ownPassageHint', { name: marking.student.name })}
      submitLabel={t('common.done')}
      secondaryAction={marking.values.ownPassage ? resetAction : undefined}
      onClose={onClose}
    >
      <PassageFields form={form} name="passage" />
    </FormSheet>
  );
}
