import type { Recognition } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import { QueryView } from '../../../../components/states/QueryView';
import { useListStudentRecognitionsQuery } from '../../../../services/recognitionsApi';
import { joinDetails } from '../../../../utils/joinDetails';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { useTaughtSections } from '../useTaughtSections';
import { RecognitionSheet } from './RecognitionSheet';

export function StudentRecognitionsSection({
  organizationId,
  student,
  isAdmin,
}: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const query = useListStudentRecognitionsQuery({ organizationId, studentId: student.id });
  const taughtSections = useTaughtSections(organizationId);
  const [editor, setEditor] = useState<{ recognition?: Recognition }>();
  const canEdit = isAdmin || taughtSections.some(section => section.id === student.sectionId);
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('lessons.recognitions.add'),
    onPress: () => setEditor({}),
  };

  return (
    <Section title={t('lessons.recognitions.title')} action={canEdit ? addAction : undefined}>
      <QueryView isCompact query={query}>
        {recognitions => (
          <RowGroup>
            {recognitions.map(recognition => (
              <ListRow
                key={recognition.id}
                icon="trophy-outline"
                tone="warning"
                title={recognition.title}
                subtitle={joinDetails(recognition.period, recognition.note)}
                onPress={canEdit ? () => setEditor({ recognition }) : undefined}
              />
            ))}
            {recognitions.length === 0 && (
              <ListRow
                icon="trophy-outline"
                tone="neutral"
                title={t('lessons.recognitions.emptyTitle')}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
      {editor && (
        <RecognitionSheet
          {...editor}
          organizationId={organizationId}
          student={student}
          onClose={() => setEditor(undefined)}
        />
      )}
    </Section>
  );
}
