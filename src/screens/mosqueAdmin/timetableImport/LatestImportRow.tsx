import type { PublishedTimetableImport } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { describePeriod } from '../timetableRules/describePeriod';

interface LatestImportRowProps {
  latestImport: PublishedTimetableImport;
  onUndo: () => unknown;
}

export function LatestImportRow({ latestImport, onUndo }: LatestImportRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <RowGroup>
      <ListRow
        icon="history"
        tone="neutral"
        title={joinDetails(
          t('timetableImport.latest'),
          formatters.formatElapsedTime(latestImport.publishedAt),
        )}
        subtitle={joinDetails(latestImport.fileName, describePeriod(latestImport, formatters))}
        actions={<Button isCompact variant="tinted" label={t('common.undo')} onPress={onUndo} />}
      />
    </RowGroup>
  );
}
