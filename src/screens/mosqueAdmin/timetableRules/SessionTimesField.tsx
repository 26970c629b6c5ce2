import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/common/TextButton';
import { Column, Row } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';

interface SessionTimesFieldProps {
  times: string[];
  maxCount: number;
  onChange: (times: string[]) => void;
  renderField: (index: number, label: string) => ReactNode;
}

export function SessionTimesField({
  times,
  maxCount,
  onChange,
  renderField,
}: SessionTimesFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={4}>
      <Grid columnCount={2}>
        {times.map((_time, index) => (
          <Column key={index}>
            {renderField(index, t('timetable.sessions.label', { number: index + 1 }))}
          </Column>
        ))}
      </Grid>
      <Row gap={20} isWrapping>
        {times.length < maxCount && (
          <TextButton
            label={t('timetable.sessions.add')}
            onPress={() => onChange([...times, ''])}
          />
        )}
        {times.length > 1 && (
          <TextButton
            color="secondary"
            label={t('timetable.sessions.removeLast')}
            onPress={() => onChange(times.slice(0, -1))}
          />
        )}
      </Row>
    </Column>
  );
}
