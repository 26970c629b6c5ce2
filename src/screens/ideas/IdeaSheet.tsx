import { ideaSchema, type Idea } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useWrite } from '../../hooks/useWrite';
import { saveIdea } from '../../services/ideasApi';
import { generateId } from '../../utils/generateId';

interface IdeaSheetProps {
  /** The idea to edit. */
  idea?: Idea;
  onSaved: () => void;
  onClose: () => void;
}

export function IdeaSheet({ idea, onSaved, onClose }: IdeaSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const [ideaId] = useState(() => idea?.id ?? generateId());
  const form = useAppForm({
    schema: ideaSchema,
    defaultValues: { text: idea?.text ?? '' },
    async onSubmit({ text }) {
      await sendWrite(saveIdea(ideaId, text), idea ? t('common.saved') : t('ideas.posted'));
      onSaved();
    },
  });

  return (
    <FormSheet
      form={form}
      title={idea ? t('ideas.edit') : t('ideas.add')}
      submitLabel={idea ? undefined : t('ideas.post')}
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        form={form}
        name="text"
        label={t('ideas.text')}
        hint={t('ideas.textHint')}
      />
    </FormSheet>
  );
}
