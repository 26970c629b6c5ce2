import { isSameRegister, type AttendanceSheet, type RegisterKey } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from '../../../../components/layout/Screen';
import { useLanguage } from '../../../../hooks/useLanguage';
import {
  useConfirmDiscard,
  useUnsavedChangesGuard,
} from '../../../../hooks/useUnsavedChangesGuard';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { describeRegister } from '../attendanceAppearance';
import { RegisterPickerSheet } from './RegisterPickerSheet';

interface SheetLayoutProps extends Pick<ScreenProps, 'toolbar' | 'footer' | 'children'> {
  registerKey: RegisterKey;
  /** Undefined while it loads. */
  sheet?: AttendanceSheet;
  hasEdits?: boolean;
}

/** The header of every state of a sheet, with the button that opens another date or subject. */
export function SheetLayout({
  registerKey,
  sheet,
  hasEdits = false,
  children,
  ...screenProps
}: SheetLayoutProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { setParams } = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useUnsavedChangesGuard(hasEdits);

  async function openRegister(key: RegisterKey): Promise<void> {
    if (!isSameRegister(key, registerKey) && (!hasEdits || (await confirmDiscard()))) {
      setParams({ date: key.date, subjectId: key.subjectId ?? undefined });
    }
    setIsPickerOpen(false);
  }

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      title={t('attendance.title')}
      subtitle={sheet && describeRegister(sheet, language)}
      actions={[
        {
          icon: 'calendar-blank-outline',
          label: t('attendance.changeRegister'),
          onPress: () => setIsPickerOpen(true),
        },
      ]}
    >
      {children}
      {isPickerOpen && (
        <RegisterPickerSheet
          registerKey={registerKey}
          onSelect={openRegister}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
