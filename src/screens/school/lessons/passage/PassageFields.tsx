import { findSurah, getSurahName, passageSchema, type Passage, type Surah } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldGrid } from '../../../../components/forms/FieldGrid';
import { FieldLayout } from '../../../../components/forms/FieldLayout';
import { InputFrame } from '../../../../components/forms/InputFrame';
import { NumberField } from '../../../../components/forms/NumberField';
import { PickerButton } from '../../../../components/forms/PickerButton';
import type { AppForm } from '../../../../hooks/useAppForm';
import { useLanguage } from '../../../../hooks/useLanguage';
import { joinDetails } from '../../../../utils/joinDetails';
import { PassagePreview } from './PassagePreview';
import { SurahPickerSheet } from './SurahPickerSheet';

const DEFAULT_AYAH_COUNT = 10;

interface PassageFieldsProps<Values extends FieldValues> {
  form: AppForm<Values>;
  /** The path of a Passage in the form. */
  name: FieldPath<Values>;
}

/** A surah, a range of its ayahs and a preview of their text. */
export function PassageFields<Values extends FieldValues>({
  form,
  name,
}: PassageFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const getPath = (key: keyof Passage): FieldPath<Values> => `${name}.${key}` as FieldPath<Values>;
  const { field, fieldState } = useController({ control: form.control, name: getPath('surah') });
  const validPassage = passageSchema.safeParse(useWatch({ control: form.control, name })).data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const surah = findSurah(field.value);

  function selectSurah({ number, ayahCount }: Surah): void {
    setIsPickerOpen(false);
    if (number !== surah?.number) {
      const passage: Passage = {
        surah: number,
        ayahFrom: 1,
        ayahTo: Math.min(ayahCount, DEFAULT_AYAH_COUNT),
      };
      form.setValue(name, passage as Values[string], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <FieldLayout label={t('lessons.passage.surah')} errorMessage={fieldState.error?.message}>
        <InputFrame hasError={fieldState.invalid}>
          <PickerButton
            accessibilityLabel={t('lessons.passage.surah')}
            valueText={
              surah &&
              joinDetails(
                getSurahName(surah.number, language),
                t('tools.quran.ayahCount', { count: surah.ayahCount }),
              )
            }
            onPress={() => setIsPickerOpen(true)}
          />
        </InputFrame>
      </FieldLayout>
      {surah && (
        <FieldGrid>
          <NumberField
            form={form}
            name={getPath('ayahFrom')}
            nextFieldName={getPath('ayahTo')}
            label={t('lessons.passage.ayahFrom')}
            inputMode="numeric"
            selectTextOnFocus
          />
          <NumberField
            form={form}
            name={getPath('ayahTo')}
            label={t('lessons.passage.ayahTo')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </FieldGrid>
      )}
      {validPassage && <PassagePreview passage={validPassage} />}
      {isPickerOpen && (
        <SurahPickerSheet
          selectedNumber={surah?.number}
          onSelect={selectSurah}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
