import {
  BLANK_IQAMAH_READINGS,
  calendarDateSchema,
  createCalendarDate,
  getDateParts,
  type CalendarDate,
  type ParsedTimetable,
  type TimetableAnswers,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { FieldLayout } from '../../../components/forms/FieldLayout';
import { InputFrame } from '../../../components/forms/InputFrame';
import { SelectInput } from '../../../components/forms/SelectInput';
import { DateOrderQuestion } from '../../../components/import/DateOrderQuestion';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppServices } from '../../../platform/appServices';

const YEAR_OFFSETS = [2, 1, 0, -1, -2, -3, -4];

interface ImportQuestionsProps {
  parsed: ParsedTimetable;
  today: CalendarDate;
  onAnswer: (answer: TimetableAnswers) => void;
}

function StartDateQuestion({ onAnswer }: Pick<ImportQuestionsProps, 'onAnswer'>): ReactNode {
  const { t } = useTranslation();
  const { DateTimeInput } = useAppServices();
  // A browser reports each partly typed year, which is shown but is not yet an answer.
  const [value, setValue] = useState<string | null>(null);

  function changeValue(newValue: string | null): void {
    setValue(newValue);
    onAnswer({ startDate: calendarDateSchema.safeParse(newValue).data });
  }

  return (
    <FieldLayout label={t('timetableImport.questions.startDate')}>
      <InputFrame>
        <DateTimeInput
          mode="date"
          accessibilityLabel={t('timetableImport.questions.startDate')}
          value={value}
          onChange={changeValue}
        />
      </InputFrame>
    </FieldLayout>
  );
}

export function ImportQuestions({
  parsed: { questions, answers },
  today,
  onAnswer,
}: ImportQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (questions.length === 0) {
    return null;
  }
  const { year } = getDateParts(today);
  const years = new Set([...YEAR_OFFSETS.map(offset => year + offset), answers.year ?? year]);
  const monthOptions = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatDate(createCalendarDate({ year, month: index + 1, day: 1 }), 'month'),
  }));

  return (
    <Card>
      {questions.includes('dateOrder') && (
        <DateOrderQuestion
          value={answers.dateOrder ?? null}
          onChange={dateOrder => onAnswer({ dateOrder })}
        />
      )}
      {questions.includes('startDate') && <StartDateQuestion onAnswer={onAnswer} />}
      {questions.includes('month') && (
        <FieldLayout label={t('timetableImport.questions.month')}>
          <SelectInput
            accessibilityLabel={t('timetableImport.fields.month')}
            options={monthOptions}
            value={answers.month}
            onChange={month => onAnswer({ month })}
          />
        </FieldLayout>
      )}
      {questions.includes('year') && (
        <FieldLayout label={t('timetableImport.questions.year')}>
          <SelectInput
            accessibilityLabel={t('timetableImport.fields.year')}
            options={[...years].map(value => ({ value, label: String(value) }))}
            value={answers.year}
            onChange={selectedYear => onAnswer({ year: selectedYear })}
          />
        </FieldLayout>
      )}
      {questions.includes('blankIqamahs') && (
        <FieldLayout label={t('timetableImport.questions.blankIqamahs')}>
          <ChipGroup
            accessibilityLabel={t('timetableImport.questions.blankIqamahs')}
            options={BLANK_IQAMAH_READINGS.map(value => ({
              value,
              label: t(`timetableImport.blankIqamahs.${value}`),
            }))}
            value={answers.blankIqamahs}
            onChange={blankIqamahs => onAnswer({ blankIqamahs })}
          />
        </FieldLayout>
      )}
    </Card>
  );
}
