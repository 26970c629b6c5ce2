import type { ReactNode } from 'react';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { Row } from '../../../../components/layout/Flex';
import { TextBlock } from '../../../../components/layout/TextBlock';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useListStudentRecognitionsQuery } from '../../../../services/recognitionsApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';

/** For the family's home. Loads its own data, and renders nothing without a recognition. */
export function LatestRecognitionBanner(studentKey: StudentKey): ReactNode {
  const { colors } = useAppTheme();
  const recognition = useListStudentRecognitionsQuery(studentKey).currentData?.[0];
  if (!recognition) {
    return null;
  }
  return (
    <Card
      padding={12}
      to={{ screen: 'FamilyRecognitions', params: studentKey }}
      style={{ borderWidth: 0, backgroundColor: colors.warningTint }}
    >
      <Row gap={12}>
        <Icon name="trophy-outline" size={24} color="warning" />
        <TextBlock
          trailing={
            <AppText variant="caption" color="warning" style={{ flexShrink: 1 }}>
              {recognition.period}
            </AppText>
          }
        >
          <AppText weight="bold" color="warning">
            {recognition.title}
          </AppText>
        </TextBlock>
      </Row>
    </Card>
  );
}
