import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers. For a list that can be long, use VirtualList or PagedList. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card padding={0} gap={0}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
