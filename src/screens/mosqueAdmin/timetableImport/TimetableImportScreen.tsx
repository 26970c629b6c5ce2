import type { Spreadsheet } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SpreadsheetPicker } from '../../../components/import/SpreadsheetPicker';
import { Column } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { combineQueries, QueryView } from '../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useGoBack } from '../../../navigation/useAppNavigation';
import { useGetTimetableImportStatusQuery } from '../../../services/timetableImportApi';
import { useAdminTimetable } from '../timetable/useAdminTimetable';
import { ImportPreview, type PublishedImport } from './ImportPreview';
import { LatestImportRow } from './LatestImportRow';
import { useUndoImport } from './useUndoImport';

const TIPS = [
  { name: 'layout', icon: 'table-large', tone: 'primary' },
  { name: 'preview', icon: 'eye-outline', tone: 'info' },
  { name: 'undo', icon: 'undo', tone: 'success' },
] as const;

export function TimetableImportScreen({ route }: RouteScreenProps<'TimetableImport'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const goBack = useGoBack();
  const undoImport = useUndoImport(organizationId);
  const query = combineQueries(
    useAdminTimetable(organizationId),
    useGetTimetableImportStatusQuery(organizationId),
  );
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null);
  const [publishedImport, setPublishedImport] = useState<PublishedImport | null>(null);

  async function undoAndReopenPreview(importId: string): Promise<void> {
    if (await undoImport(importId)) {
      setPublishedImport(null);
    }
  }

  if (publishedImport) {
    return (
      <Screen title={t('timetableImport.title')}>
        <EmptyState
          icon="calendar-check-outline"
          tone="success"
          title={t('timetableImport.published.title', { count: publishedImport.dayCount })}
          message={t('timetableImport.published.message')}
          action={{ label: t('common.done'), onPress: goBack }}
          secondaryAction={{
            label: t('timetableImport.undo.action'),
            onPress: () => undoAndReopenPreview(publishedImport.id),
          }}
        />
      </Screen>
    );
  }
  if (spreadsheet && query.currentData) {
    const [admin, { enteredDates }] = query.currentData;
    return (
      <ImportPreview
        admin={admin}
        spreadsheet={spreadsheet}
        enteredDates={enteredDates}
        onBack={() => setSpreadsheet(null)}
        onPublished={setPublishedImport}
      />
    );
  }
  return (
    <Screen title={t('timetableImport.title')} subtitle={t('timetableImport.subtitle')}>
      <QueryView
        query={query}
        placeholder={<LoadingPlaceholder shape="cards" count={2} wideColumnCount={2} />}
      >
        {([, { latestImport }]) => (
          <Grid wideColumnCount={2} gap={20}>
            <SpreadsheetPicker organizationId={organizationId} onRead={setSpreadsheet} />
            <Column>
              {latestImport && (
                <LatestImportRow
                  latestImport={latestImport}
                  onUndo={() => undoImport(latestImport.id)}
                />
              )}
              <RowGroup>
                {TIPS.map(({ name, icon, tone }) => (
                  <ListRow
                    key={name}
                    icon={icon}
                    tone={tone}
                    title={t(`timetableImport.tips.${name}.title`)}
                    subtitle={t(`timetableImport.tips.${name}.message`)}
                  />
                ))}
              </RowGroup>
            </Column>
          </Grid>
        )}
      </QueryView>
    </Screen>
  );
}
