import { pastedCellsSchema, type Spreadsheet } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useReadPastedCellsMutation } from '../../services/spreadsheetsApi';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';

interface PasteCellsSheetProps {
  organizationId: string;
  onRead: (spreadsheet: Spreadsheet) => void;
  onClose: () => void;
}

export function PasteCellsSheet({
  organizationId,
  onRead,
  onClose,
}: PasteCellsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [readPastedCells] = useReadPastedCellsMutation();
  const form = useAppForm({
    schema: pastedCellsSchema,
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      const spreadsheet = await readPastedCells({ organizationId, text }).unwrap();
      onClose();
      onRead(spreadsheet);
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('spreadsheets.paste.title')}
      submitLabel={t('spreadsheets.paste.submit')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="text"
        label={t('spreadsheets.paste.label')}
        hint={t('spreadsheets.paste.hint')}
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        style={{ height: 180 }}
      />
    </FormSheet>
  );
}
