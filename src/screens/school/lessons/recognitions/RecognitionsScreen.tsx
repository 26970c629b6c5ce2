import { formatSectionName, type Recognition } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressAction } from '../../../../components/animations/AnimatedPressable';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column, Row } from '../../../../components/layout/Flex';
import { Screen } from '../../../../components/layout/Screen';
import type { HeaderAction } from '../../../../components/layout/ScreenHeader';
import { DataTable } from '../../../../components/lists/DataTable';
import { usePagingProps } from '../../../../components/lists/PagedList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useListRecognitionsInfiniteQuery } from '../../../../services/recognitionsApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { useTaughtSections } from '../useTaughtSections';
import { RecognitionSheet } from './RecognitionSheet';

export function RecognitionsScreen({ route }: RouteScreenProps<'Recognitions'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const query = useListRecognitionsInfiniteQuery(organizationId);
  const pagingProps = usePagingProps(query);
  const canAdd = useTaughtSections(organizationId).length > 0;
  const [editor, setEditor] = useState<{ recognition?: Recognition }>();
  const addAction: HeaderAction = {
    icon: 'plus',
    label: t('lessons.recognitions.add'),
    onPress: () => setEditor({}),
  };
  const getRowAction = (recognition: Recognition): PressAction => ({
    onPress: () => setEditor({ recognition }),
  });

  function renderStudent(recognition: Recognition): ReactNode {
    return (
      <>
        <Avatar name={recognition.studentName} />
        <Column isExpanded gap={0}>
          <AppText weight="bold">{recognition.studentName}</AppText>
          <AppText variant="caption" color="secondary">
            {formatSectionName(recognition)}
          </AppText>
        </Column>
      </>
    );
  }

  function renderAward({ title }: Recognition): ReactNode {
    return <StatusLabel tone="warning" icon="trophy-outline" label={title} />;
  }

  return (
    <Screen
      title={t('lessons.recognitions.title')}
      actions={canAdd ? [{ ...addAction, isPrimary: true }] : []}
      isScrollable={false}
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
        {() => (
          <DataTable
            {...pagingProps}
            getKey={recognition => recognition.id}
            getRowAction={getRowAction}
            columns={[
              { title: t('students.student'), flex: 2.5, renderCell: renderStudent },
              { title: t('lessons.recognitions.award'), flex: 2, renderCell: renderAward },
              {
                title: t('lessons.recognitions.period'),
                flex: 1.2,
                renderCell: ({ period }) => period,
              },
              { title: t('lessons.recognitions.reason'), flex: 3, renderCell: ({ note }) => note },
            ]}
            renderPhoneRow={recognition => (
              <ListRow
                {...getRowAction(recognition)}
                leading={<Avatar name={recognition.studentName} />}
                title={recognition.studentName}
                subtitle={joinDetails(formatSectionName(recognition), recognition.period)}
              >
                <Row>{renderAward(recognition)}</Row>
              </ListRow>
            )}
            emptyState={
              <EmptyState
                icon="trophy-outline"
                tone="warning"
                title={t('lessons.recognitions.emptyTitle')}
                message={t('lessons.recognitions.emptyStaff')}
                action={canAdd ? addAction : undefined}
              />
            }
          />
        )}
      </QueryView>
      {editor && (
        <RecognitionSheet
          {...editor}
          organizationId={organizationId}
          onClose={() => setEditor(undefined)}
        />
      )}
    </Screen>
  );
}
