import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { useGoBack } from '../../navigation/useAppNavigation';
import { MessageReader } from './MessageReader';

export function MessageScreen({ route }: RouteScreenProps<'MessageDetail'>): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen isNarrow title={t('messages.detail.title')}>
      <MessageReader messageId={route.params.messageId} onClose={goBack} />
    </Screen>
  );
}
