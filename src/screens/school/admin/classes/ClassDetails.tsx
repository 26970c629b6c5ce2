import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/common/IconButton';
import { RecordBanner } from '../RecordBanner';
import type { ClassProps } from './classProps';
import { ClassSections } from './ClassSections';
import { ClassSheet } from './ClassSheet';
import { ClassSubjects } from './ClassSubjects';
import { describeClass } from './describeClass';

/** Fills a screen on a phone, and the pane beside the list of classes when wide. */
export function ClassDetails({
  onRemoved,
  ...props
}: ClassProps & { onRemoved: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { organizationId, school, schoolClass } = props;

  return (
    <>
      <RecordBanner
        title={schoolClass.name}
        subtitle={describeClass(school, schoolClass)}
        trailing={
          <IconButton
            variant="onSky"
            icon="pencil-outline"
            label={t('school.records.class.edit')}
            onPress={() => setIsEditing(true)}
          />
        }
      />
      <ClassSections {...props} />
      <ClassSubjects {...props} />
      {isEditing && (
        <ClassSheet
          organizationId={organizationId}
          programs={school.programs}
          schoolClass={schoolClass}
          onClose={() => setIsEditing(false)}
          onRemoved={() => {
            setIsEditing(false);
            onRemoved();
          }}
        />
      )}
    </>
  );
}
