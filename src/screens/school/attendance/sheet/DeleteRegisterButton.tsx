import type { AttendanceSheet } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../../components/common/TextButton';
import { Row } from '../../../../components/layout/Flex';
import { useLanguage } from '../../../../hooks/useLanguage';
import { useConfirm, useSnackbar } from '../../../../hooks/useOverlays';
import { useDeleteRegisterMutation } from '../../../../services/attendanceApi';
import { describeRegister } from '../attendanceAppearance';

export function DeleteRegisterButton({ sheet }: { sheet: AttendanceSheet }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [deleteRegister] = useDeleteRegisterMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('attendance.delete.question'),
      message: t('attendance.delete.message', { name: describeRegister(sheet, language) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRegister(sheet).unwrap();
      showSnackbar({ message: t('attendance.delete.done') });
    }
  }

  return (
    <Row justify="center" style={{ paddingTop: 12 }}>
      <TextButton color="danger" label={t('attendance.delete.action')} onPress={confirmDeletion} />
    </Row>
  );
}
