import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../../../components/layout/Grid';
import { ScrollArea } from '../../../../components/layout/ScrollArea';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useListStudentRecognitionsQuery } from '../../../../services/recognitionsApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';
import { childSelected } from '../../../../store/familySlice';
import { useAppDispatch } from '../../../../store/storeHooks';
import { ChildScreen } from '../../shared/ChildScreen';
import { RecognitionCertificate } from './RecognitionCertificate';

function CertificateList(studentKey: StudentKey): ReactNode {
  const { t } = useTranslation();
  const query = useListStudentRecognitionsQuery(studentKey);
  return (
    <ScrollArea onRefresh={query.refetch}>
      <QueryView
        query={query}
        placeholder={<LoadingPlaceholder shape="cards" wideColumnCount={2} />}
      >
        {recognitions =>
          recognitions.length > 0 ? (
            <Grid wideColumnCount={2}>
              {recognitions.map(recognition => (
                <RecognitionCertificate key={recognition.id} recognition={recognition} />
              ))}
            </Grid>
          ) : (
            <EmptyState
              icon="trophy-outline"
              tone="warning"
              title={t('lessons.recognitions.emptyTitle')}
              message={t('lessons.recognitions.emptyFamily')}
            />
          )
        }
      </QueryView>
    </ScrollArea>
  );
}

export function FamilyRecognitionsScreen({
  route,
}: RouteScreenProps<'FamilyRecognitions'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { organizationId, studentId } = route.params;

  useEffect(() => {
    if (studentId) {
      dispatch(childSelected(studentId));
    }
  }, [dispatch, studentId]);

  return (
    <ChildScreen organizationId={organizationId} title={t('lessons.recognitions.title')}>
      {studentKey => <CertificateList {...studentKey} />}
    </ChildScreen>
  );
}
