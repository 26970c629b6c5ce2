import { MAX_VERDICT_LENGTH, verdictSchema, type Verdict } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useAppForm } from '../../../hooks/useAppForm';
import { useWrite } from '../../../hooks/useWrite';
import { submitVerdict, type VerdictKey } from '../../../services/verdictsApi';

interface VerdictSheetProps {
  verdictKey: VerdictKey;
  verdict: Verdict | null;
  onClose: () => void;
}

export function VerdictSheet({ verdictKey, verdict, onClose }: VerdictSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const form = useAppForm({
    schema: verdictSchema,
    defaultValues: { text: verdict?.text ?? '' },
    async onSubmit(input) {
      if (input.text !== verdict?.text) {
        await sendWrite(submitVerdict(verdictKey, input), t('verdicts.form.done'));
      }
      onClose();
    },
  });
  const { length } = useWatch({ control: form.control, name: 'text' });

  return (
    <FormSheet
      form={form}
      title={t('verdicts.own.title')}
      submitLabel={t('verdicts.form.submit')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="text"
        multiline
        label={t('verdicts.form.label')}
        hint={t('verdicts.form.length', { length, limit: MAX_VERDICT_LENGTH })}
      />
      <Notice
        message={
          verdict?.status === 'approved' ? t('verdicts.form.editHint') : t('verdicts.form.hint')
        }
      />
    </FormSheet>
  );
}
