import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/common/TextButton';
import { FieldGrid } from '../../../components/forms/FieldGrid';
import { Column, Row } from '../../../components/layout/Flex';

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
      <FieldGrid>
        {times.map((_time, index) => (
          <Column key={index}>
            {renderField(index, t('timetable.sessions.label', { number: index + 1 }))}
          </Column>
        ))}
      </FieldGrid>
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
