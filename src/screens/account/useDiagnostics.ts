import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useAppServices } from '../../platform/appServices';
import type { ReminderPermission } from '../../platform/reminderScheduler';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/storeHooks';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';

interface Diagnostic {
  label: string;
  value: string;
}

interface Permissions {
  location: 'granted' | 'denied';
  /** Undefined in a browser. */
  notifications: ReminderPermission | undefined;
}

/** Undefined until the device has responded. */
function usePermissions(): Permissions | undefined {
  const { location, reminderScheduler } = useAppServices();
  const [permissions, setPermissions] = useState<Permissions>();

  useEffect(() => {
    Promise.all([location.hasPermission(), reminderScheduler?.getPermission()]).then(
      ([canLocate, notifications]) =>
        setPermissions({ location: canLocate ? 'granted' : 'denied', notifications }),
      console.warn,
    );
  }, [location, reminderScheduler]);

  return permissions;
}

/** Holds no name, email or position, so it is safe to share. Omits what the platform lacks. */
export function useDiagnostics(): Diagnostic[] {
  const { t } = useTranslation();
  const { getDeviceDetails, locale, serverUrl } = useAppServices();
  const { formatInstant, formatNumber } = useFormatters();
  const now = useNow();
  const permissions = usePermissions();
  const isOffline = useAppSelector(selectIsOffline);
  const unsentCount = useAppSelector(state => state.writeQueue.writes.length);
  const { appVersion, model, system } = getDeviceDetails();

  const describePermission = (permission?: ReminderPermission): string | undefined =>
    permission && t(`account.diagnostics.permissions.${permission}`);

  const entries = [
    ['appVersion', appVersion],
    ['model', model],
    ['system', system],
    ['language', locale.getLanguageTag()],
    ['timeZone', getDeviceTimeZone()],
    ['clock', formatInstant(now.toISOString(), getDeviceTimeZone())],
    ['server', serverUrl],
    ['connection', isOffline ? t('account.diagnostics.offline') : t('account.diagnostics.online')],
    ['unsentCount', formatNumber(unsentCount)],
    ['location', describePermission(permissions?.location)],
    ['notifications', describePermission(permissions?.notifications)],
  ] as const;
  return entries.flatMap(([name, value]) =>
    value ? { label: t(`account.diagnostics.labels.${name}`), value } : [],
  );
}
