import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { TextButton } from '../../../../components/common/TextButton';
import { Row } from '../../../../components/layout/Flex';
import { useLanguage } from '../../../../hooks/useLanguage';
import { KIND_APPEARANCES } from '../assignmentAppearance';
import { describeScoring, formatAssignmentTitle } from '../assignmentTexts';
import { PassageTextSheet } from '../passage/PassageTextSheet';
import type { MarkingProps } from './markingProps';
import { MistakeCounter } from './MistakeCounter';
import { OwnPassageSheet } from './OwnPassageSheet';

/** What the student is being marked on. A passage can be read, or replaced with their own. */
export function TaskRow({ assignment, marking }: MarkingProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'text' | 'ownPassage'>();
  const { student, values } = marking;
  const passage = values.ownPassage ?? assignment.passage;
  const closeSheet = (): void => setOpenSheet(undefined);
  const rowProps = {
    ...KIND_APPEARANCES[assignment.kind],
    title: formatAssignmentTitle({ ...assignment, passage }, language),
    subtitle: describeScoring(assignment),
  };

  if (!passage) {
    return (
      <ListRow {...rowProps}>
        <AppText variant="caption" numberOfLines={3}>
          {assignment.description}
        </AppText>
      </ListRow>
    );
  }
  return (
    <>
      <ListRow
        {...rowProps}
        actions={
          <Row gap={0} style={{ marginStart: -14 }}>
            <IconButton
              variant="plain"
              icon="pencil-outline"
              label={t('lessons.marking.changePassage')}
              onPress={() => setOpenSheet('ownPassage')}
            />
            <TextButton label={t('lessons.read')} onPress={() => setOpenSheet('text')} />
          </Row>
        }
      >
        {values.ownPassage && (
          <Row>
            <StatusLabel tone="primary" label={t('lessons.marking.ownPassage')} />
          </Row>
        )}
      </ListRow>
      {openSheet === 'text' && (
        <PassageTextSheet
          passage={passage}
          subtitle={student.name}
          footer={<MistakeCounter marking={marking} />}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'ownPassage' && (
        <OwnPassageSheet passage={passage} marking={marking} onClose={closeSheet} />
      )}
    </>
  );
}
