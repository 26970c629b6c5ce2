import { isSameRegister, type AttendanceSheet, type RegisterKey } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../../components/common/Card';
import { Column, Row } from '../../../../components/layout/Flex';
import { Screen, type ScreenProps } from '../../../../components/layout/Screen';
import type { HeaderAction } from '../../../../components/layout/ScreenHeader';
import { ScrollArea } from '../../../../components/layout/ScrollArea';
import { Sheet } from '../../../../components/overlays/Sheet';
import { useLanguage } from '../../../../hooks/useLanguage';
import {
  useConfirmDiscard,
  useUnsavedChangesGuard,
} from '../../../../hooks/useUnsavedChangesGuard';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { describeRegister } from '../attendanceAppearance';
import { RegisterPicker } from './RegisterPicker';

const SIDE_PICKER_WIDTH = 372;
const SIDE_PICKER_MIN_WINDOW_WIDTH = 1260;

interface SheetLayoutProps extends Pick<ScreenProps, 'toolbar' | 'footer' | 'children'> {
  registerKey: RegisterKey;
  /** Undefined while it loads. */
  sheet?: AttendanceSheet;
  hasEdits?: boolean;
}

/** Frames every state of a sheet. The date and subject picker sits beside it where there is room. */
export function SheetLayout({
  registerKey,
  sheet,
  hasEdits = false,
  toolbar,
  footer,
  children,
}: SheetLayoutProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { setParams } = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const hasSidePicker = useWindowDimensions().width >= SIDE_PICKER_MIN_WINDOW_WIDTH;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useUnsavedChangesGuard(hasEdits);

  async function openRegister(key: RegisterKey): Promise<void> {
    if (!isSameRegister(key, registerKey) && (!hasEdits || (await confirmDiscard()))) {
      setParams({ date: key.date, subjectId: key.subjectId ?? undefined });
    }
    setIsPickerOpen(false);
  }

  const picker = <RegisterPicker registerKey={registerKey} onSelect={openRegister} />;
  const pickerAction: HeaderAction = {
    icon: 'calendar-blank-outline',
    label: t('attendance.changeRegister'),
    onPress: () => setIsPickerOpen(true),
  };

  return (
    <Screen
      isScrollable={false}
      title={t('attendance.title')}
      subtitle={sheet && describeRegister(sheet, language)}
      actions={hasSidePicker ? [] : [pickerAction]}
      footer={footer}
    >
      <Row isExpanded gap={20} align="stretch">
        <Column isExpanded>
          {toolbar}
          {children}
        </Column>
        {hasSidePicker && (
          <Column style={{ width: SIDE_PICKER_WIDTH }}>
            <ScrollArea>
              <Card>{picker}</Card>
            </ScrollArea>
          </Column>
        )}
      </Row>
      {isPickerOpen && (
        <Sheet title={pickerAction.label} onClose={() => setIsPickerOpen(false)}>
          {picker}
        </Sheet>
      )}
    </Screen>
  );
}
