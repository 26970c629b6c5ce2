import { POST_REPORT_REASONS, postReportSchema, type PostKey } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/forms/FormSheet';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../hooks/useAppForm';
import { useWrite } from '../../hooks/useWrite';
import { reportPost } from '../../services/moderationApi';

interface ReportSheetProps {
  post: PostKey & { authorName: string };
  onSent: () => void;
  onClose: () => void;
}

export function ReportSheet({ post, onSent, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const form = useAppForm({
    schema: postReportSchema,
    defaultValues: { note: '' },
    async onSubmit(report) {
      await sendWrite(reportPost(post, report), t('moderation.report.done'));
      onSent();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('moderation.report.title')}
      subtitle={t('moderation.report.hint')}
      submitLabel={t('moderation.report.send')}
      onClose={onClose}
    >
      <SelectField
        form={form}
        name="reason"
        appearance="chips"
        label={t('moderation.report.reason')}
        options={POST_REPORT_REASONS.map(value => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
      />
      <TextField multiline form={form} name="note" label={t('moderation.report.note')} />
    </FormSheet>
  );
}
