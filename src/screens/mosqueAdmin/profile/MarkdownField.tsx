import { useDeferredValue, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { IconButton } from '../../../components/common/IconButton';
import { MarkdownText } from '../../../components/common/MarkdownText';
import { FieldLayout } from '../../../components/forms/FieldLayout';
import type { FieldProps } from '../../../components/forms/fieldProps';
import { TextField } from '../../../components/forms/TextField';
import { Column, Row } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import type { IconName } from '../../../constants/icons';
import { useIsWide } from '../../../hooks/useIsWide';
import {
  applyMarkdownFormat,
  MARKDOWN_FORMATS,
  type MarkdownFormat,
  type TextSelection,
} from './applyMarkdownFormat';

const EDITOR_HEIGHT = 280;

const FORMAT_ICONS: Record<MarkdownFormat, IconName> = {
  heading: 'format-header-2',
  bold: 'format-bold',
  italic: 'format-italic',
  list: 'format-list-bulleted',
};

function MarkdownPreview({ markdown }: { markdown: string }): ReactNode {
  const { t } = useTranslation();
  const deferredMarkdown = useDeferredValue(markdown);
  return (
    <FieldLayout label={t('profile.about.preview')}>
      <Card accessibilityLabel={t('profile.about.preview')} style={{ minHeight: EDITOR_HEIGHT }}>
        {deferredMarkdown.trim() ? (
          <MarkdownText markdown={deferredMarkdown} />
        ) : (
          <AppText color="secondary">{t('profile.about.emptyPreview')}</AppText>
        )}
      </Card>
    </FieldLayout>
  );
}

/** The preview is beside the editor when wide, and replaces it on request on a phone. */
export function MarkdownField<Values extends FieldValues>({
  hint,
  ...fieldProps
}: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { field } = useController({ control: fieldProps.form.control, name: fieldProps.name });
  const [isPreviewSelected, setIsPreviewSelected] = useState(false);
  const [selection, setSelection] = useState<TextSelection | null>(null);
  const markdown: string = field.value;
  const isEditorVisible = isWide || !isPreviewSelected;

  function applyFormat(format: MarkdownFormat): void {
    const range = selection ?? { start: markdown.length, end: markdown.length };
    field.onChange(applyMarkdownFormat(markdown, range, format, t('profile.about.sampleText')));
    setSelection(null);
  }

  return (
    <Grid wideColumnCount={2} gap={16}>
      <Column gap={4}>
        {isEditorVisible ? (
          <TextField
            {...fieldProps}
            multiline
            placeholder={hint}
            style={{ height: EDITOR_HEIGHT }}
            onSelectionChange={event => setSelection(event.nativeEvent.selection)}
          />
        ) : (
          <MarkdownPreview markdown={markdown} />
        )}
        <Row justify="space-between" isWrapping>
          <Row gap={0}>
            {MARKDOWN_FORMATS.map(format => (
              <IconButton
                key={format}
                variant="plain"
                icon={FORMAT_ICONS[format]}
                label={t(`profile.about.formats.${format}`)}
                isDisabled={!isEditorVisible}
                onPress={() => applyFormat(format)}
              />
            ))}
          </Row>
          {!isWide && (
            <Chip
              icon="eye-outline"
              label={t('profile.about.preview')}
              isSelected={isPreviewSelected}
              onPress={() => setIsPreviewSelected(!isPreviewSelected)}
            />
          )}
        </Row>
      </Column>
      {isWide && <MarkdownPreview markdown={markdown} />}
    </Grid>
  );
}
