import type { RosterStudent } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { BareTextInput } from '../../../../components/forms/BareTextInput';
import { InputFrame } from '../../../../components/forms/InputFrame';
import { Row } from '../../../../components/layout/Flex';
import { useDecimalText } from '../../../../hooks/useDecimalText';
import { GradeLabel } from '../GradeLabel';
import { isScoreInRange, type MarksFormProps } from './useEnteredScores';

const INPUT_WIDTH = 84;

interface MarkRowProps extends MarksFormProps {
  student: RosterStudent;
  isEditable: boolean;
  hasInitialFocus: boolean;
  registerInput: (input: TextInput | null) => void;
  /** Undefined in the last row, whose return key saves the form. */
  onNext: (() => void) | undefined;
}

export function MarkRow({
  form,
  grades,
  maxMarks,
  student,
  isEditable,
  hasInitialFocus,
  registerInput,
  onNext,
}: MarkRowProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: student.id });
  const score = field.value;
  const [text, changeText] = useDecimalText(score ?? null, nextScore => {
    field.onChange(nextScore);
    form.trigger(student.id);
  });
  const [isFocused, setIsFocused] = useState(false);

  function renderStatus(): ReactNode {
    if (fieldState.error) {
      return (
        <AppText role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </AppText>
      );
    }
    return (
      <Row>
        {isScoreInRange(score, maxMarks) ? (
          <GradeLabel ratio={{ score, maxMarks }} grades={grades} />
        ) : (
          <StatusLabel label={t('exams.noMark')} />
        )}
      </Row>
    );
  }

  const input = (
    <View style={{ width: INPUT_WIDTH }}>
      <InputFrame isFocused={isFocused} hasError={fieldState.invalid}>
        <BareTextInput
          ref={element => {
            field.ref(element);
            registerInput(element);
          }}
          aria-label={t('exams.entry.markFor', { name: student.name })}
          value={text}
          onChangeText={changeText}
          inputMode="decimal"
          enterKeyHint={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          // react-native-web ignores submitBehavior.
          blurOnSubmit={!onNext}
          onSubmitEditing={onNext ?? form.submit}
          // A digit typed during a save would be taken for saved without being sent.
          readOnly={form.formState.isSubmitting}
          autoFocus={hasInitialFocus}
          selectTextOnFocus
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{ textAlign: 'center' }}
        />
      </InputFrame>
    </View>
  );

  return (
    <ListRow
      leading={<Avatar name={student.name} />}
      title={student.name}
      actions={isEditable && input}
      trailing={
        !isEditable && (
          <AppText isNumeric variant="heading">
            {text}
          </AppText>
        )
      }
    >
      {renderStatus()}
    </ListRow>
  );
}
