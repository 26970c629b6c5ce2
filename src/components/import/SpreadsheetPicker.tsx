import { MAX_SPREADSHEET_BYTE_COUNT, type Spreadsheet } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { describeError } from '../../i18n/describeError';
import { useAppServices } from '../../platform/appServices';
import type { PickedFile } from '../../platform/filePicker';
import { useReadSpreadsheetFileMutation } from '../../services/spreadsheetsApi';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { FileDropArea } from '../forms/FileDropArea';
import { Column } from '../layout/Flex';
import { PasteCellsSheet } from './PasteCellsSheet';

interface SpreadsheetPickerProps {
  organizationId: string;
  onRead: (spreadsheet: Spreadsheet) => void;
}

/** The first step of an import: choose, drop or paste. The server turns the input into rows. */
export function SpreadsheetPicker({ organizationId, onRead }: SpreadsheetPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { filePicker } = useAppServices();
  const [readSpreadsheetFile, { isLoading }] = useReadSpreadsheetFileMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isPasting, setIsPasting] = useState(false);

  async function readFirstFile([file]: PickedFile[]): Promise<void> {
    if (!file) {
      return;
    }
    if (file.byteCount > MAX_SPREADSHEET_BYTE_COUNT) {
      setErrorMessage(t('spreadsheets.errors.SPREADSHEET_TOO_LARGE'));
      return;
    }
    setErrorMessage(null);
    try {
      onRead(await readSpreadsheetFile({ organizationId, file }).unwrap());
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  if (isLoading) {
    return (
      <Card style={styles.progress}>
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
        <AppText color="secondary">{t('spreadsheets.reading')}</AppText>
      </Card>
    );
  }
  return (
    <Column>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <FileDropArea
        icon="file-table-outline"
        buttonLabel={t('spreadsheets.chooseFile')}
        hint={t('spreadsheets.formats')}
        pickFiles={() => filePicker.pickSpreadsheet()}
        onFiles={readFirstFile}
      />
      <Button
        variant="secondary"
        icon="content-paste"
        label={t('spreadsheets.paste.title')}
        onPress={() => setIsPasting(true)}
      />
      {isPasting && (
        <PasteCellsSheet
          organizationId={organizationId}
          onRead={onRead}
          onClose={() => setIsPasting(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 200, alignItems: 'center', justifyContent: 'center' },
});
