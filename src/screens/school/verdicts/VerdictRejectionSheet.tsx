import { verdictDecisionSchema, type Verdict } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useAppForm } from '../../../hooks/useAppForm';
import { useWrite } from '../../../hooks/useWrite';
import { decideVerdict } from '../../../services/verdictsApi';

interface VerdictRejectionSheetProps {
  organizationId: string;
  verdict: Verdict;
  onClose: () => void;
}

export function VerdictRejectionSheet({
  organizationId,
  verdict,
  onClose,
}: VerdictRejectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const action = verdict.status === 'approved' ? 'unpublish' : 'reject';
  const form = useAppForm({
    schema: verdictDecisionSchema,
    defaultValues: { status: 'rejected', text: verdict.text, note: '' },
    async onSubmit(decision) {
      await sendWrite(
        decideVerdict(organizationId, verdict, decision),
        t(`verdicts.${action}.done`),
      );
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(`verdicts.${action}.title`)}
      subtitle={verdict.studentName}
      submitLabel={t(`verdicts.${action}.submit`)}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="note"
        multiline
        label={t('verdicts.reject.note')}
        hint={t('verdicts.reject.hint')}
      />
    </FormSheet>
  );
}
