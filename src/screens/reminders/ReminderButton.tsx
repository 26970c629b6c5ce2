import type { Prayer } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { useAppSelector } from '../../store/storeHooks';
import { ReminderSheet } from './ReminderSheet';

export function ReminderButton({ prayer }: { prayer: Prayer }): ReactNode {
  const { t } = useTranslation();
  const isOn = useAppSelector(state => state.reminders.settings[prayer] !== 'off');
  const [isOpen, setIsOpen] = useState(false);
  const names = { prayer: t(`prayer.names.${prayer}`) };

  return (
    <>
      <IconButton
        variant="plain"
        icon={isOn ? 'bell' : 'bell-outline'}
        color={isOn ? 'primary' : 'secondary'}
        label={isOn ? t('reminders.buttonOn', names) : t('reminders.buttonOff', names)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReminderSheet prayer={prayer} onClose={() => setIsOpen(false)} />}
    </>
  );
}
