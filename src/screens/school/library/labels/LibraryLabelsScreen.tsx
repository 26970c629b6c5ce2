import { LIBRARY_LABEL_KINDS, type LibraryLabel, type LibraryLabelKind } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Grid } from '../../../../components/layout/Grid';
import { Screen } from '../../../../components/layout/Screen';
import { Section } from '../../../../components/layout/Section';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import type { IconName } from '../../../../constants/icons';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetLibraryQuery } from '../../../../services/libraryApi';
import { LibraryLabelSheet } from './LibraryLabelSheet';

const LABEL_ICONS: Record<LibraryLabelKind, IconName> = {
  categories: 'tag-outline',
  locations: 'map-marker-outline',
};

export function LibraryLabelsScreen({ route }: RouteScreenProps<'LibraryLabels'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const query = useGetLibraryQuery(organizationId);
  const [sheet, setSheet] = useState<{ kind: LibraryLabelKind; label?: LibraryLabel } | null>(null);

  function renderLabels(kind: LibraryLabelKind, labels: LibraryLabel[]): ReactNode {
    return (
      <Section key={kind} title={t(`library.labels.${kind}.title`)}>
        <RowGroup>
          {labels.map(label => (
            <ListRow
              key={label.id}
              icon={LABEL_ICONS[kind]}
              tone="info"
              title={label.name}
              subtitle={t('library.titleCount', { count: label.itemCount })}
              onPress={() => setSheet({ kind, label })}
            />
          ))}
          <ListRow
            icon="plus"
            title={t(`library.labels.${kind}.add`)}
            onPress={() => setSheet({ kind })}
          />
        </RowGroup>
      </Section>
    );
  }

  return (
    <Screen
      title={t('library.labels.title')}
      subtitle={t('library.title')}
      onRefresh={query.refetch}
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder count={10} wideColumnCount={2} />}>
        {library => (
          <Grid wideColumnCount={2}>
            {LIBRARY_LABEL_KINDS.map(kind => renderLabels(kind, library[kind]))}
          </Grid>
        )}
      </QueryView>
      {sheet && (
        <LibraryLabelSheet
          {...sheet}
          organizationId={organizationId}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
