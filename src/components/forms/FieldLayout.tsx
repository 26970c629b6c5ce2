import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Column } from '../layout/Flex';

interface FieldLayoutProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A label above any input, and its error or hint below. */
export function FieldLayout({ label, hint, errorMessage, children }: FieldLayoutProps): ReactNode {
  const note = errorMessage ?? hint;
  return (
    <Column gap={8}>
      <AppText variant="caption" weight="bold">
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'danger' : 'secondary'}
        >
          {note}
        </AppText>
      ) : null}
    </Column>
  );
}
