export const MARKDOWN_FORMATS = ['heading', 'bold', 'italic', 'list'] as const;
export type MarkdownFormat = (typeof MARKDOWN_FORMATS)[number];

export interface TextSelection {
  start: number;
  end: number;
}

/** Markdown ignores a marker that has white space on its inner side. */
function wrapSelection(
  text: string,
  { start, end }: TextSelection,
  marker: string,
  placeholder: string,
): string {
  const selectedText = text.slice(start, end);
  const content = selectedText.trim();
  const wrappedText = selectedText.replace(
    content,
    () => marker + (content || placeholder) + marker,
  );
  return text.slice(0, start) + wrappedText + text.slice(end);
}

function prefixLines(text: string, { start, end }: TextSelection, prefix: string): string {
  const lineStart = text.slice(0, start).lastIndexOf('\n') + 1;
  return (
    text.slice(0, lineStart) + text.slice(lineStart, end).replace(/^/gm, prefix) + text.slice(end)
  );
}

/** Bold and italic insert `placeholder` when nothing is selected. */
export function applyMarkdownFormat(
  text: string,
  selection: TextSelection,
  format: MarkdownFormat,
  placeholder: string,
): string {
  switch (format) {
    case 'heading':
      return prefixLines(text, selection, '## ');
    case 'list':
      return prefixLines(text, selection, '- ');
    case 'bold':
      return wrapSelection(text, selection, '**', placeholder);
    case 'italic':
      return wrapSelection(text, selection, '*', placeholder);
  }
}
