import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BareTextInput } from '../forms/BareTextInput';
import { InputFrame } from '../forms/InputFrame';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  autoFocus?: boolean;
  trailing?: ReactNode;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  autoFocus,
  trailing,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const controls = (
    <>
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
      {trailing}
    </>
  );
  return (
    <InputFrame icon="magnify" isFocused={isFocused} trailing={controls}>
      <BareTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
      />
    </InputFrame>
  );
}
