import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of a few rows with dividers between them. A virtualised list uses `CardRow`. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
