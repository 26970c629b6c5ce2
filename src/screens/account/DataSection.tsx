import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { usePendingPress } from '../../hooks/usePendingPress';
import { exportAccountData } from '../../services/accountApi';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(state => state.writeQueue.writes.length);
  const { isPending: isExporting, handlePress: startExport } = usePendingPress(() =>
    dispatch(exportAccountData()),
  );

  return (
    <Section title={t('account.sections.data')}>
      <RowGroup>
        <ListRow
          icon="cloud-sync-outline"
          tone={unsentCount > 0 ? 'warning' : 'success'}
          title={t('sync.title')}
          subtitle={
            unsentCount > 0 ? t('account.unsentCount', { unsentCount }) : t('account.allSaved')
          }
          to={{ screen: 'UnsentChanges' }}
        />
        <ListRow
          icon="tray-arrow-down"
          tone="info"
          title={t('account.export.title')}
          subtitle={isExporting ? t('account.export.preparing') : t('account.export.hint')}
          onPress={startExport}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('account.deletion.title')}
          to={{ screen: 'DeleteAccount' }}
        />
      </RowGroup>
    </Section>
  );
}
