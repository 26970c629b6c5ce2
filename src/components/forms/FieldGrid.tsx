import type { ReactNode } from 'react';
import { useFittingColumnCount } from '../../hooks/useFittingColumnCount';
import { Grid } from '../layout/Grid';

const MIN_COLUMN_WIDTH = 140;

/** Short fields in two columns, or in one at a large text size. */
export function FieldGrid({ children }: { children: ReactNode }): ReactNode {
  const columnCount = useFittingColumnCount(MIN_COLUMN_WIDTH, 2);
  return <Grid columnCount={columnCount}>{children}</Grid>;
}
