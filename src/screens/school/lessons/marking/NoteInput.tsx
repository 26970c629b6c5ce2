import { MAX_RESULT_NOTE_LENGTH } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BareTextInput } from '../../../../components/forms/BareTextInput';
import { InputFrame } from '../../../../components/forms/InputFrame';

interface NoteInputProps {
  value: string;
  onChange: (note: string) => void;
}

export function NoteInput({ value, onChange }: NoteInputProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused}>
      <BareTextInput
        multiline
        aria-label={t('lessons.marking.note')}
        placeholder={t('lessons.marking.note')}
        maxLength={MAX_RESULT_NOTE_LENGTH}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ minHeight: 56 }}
      />
    </InputFrame>
  );
}
