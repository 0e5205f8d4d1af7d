import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';
import { Column } from './Stack';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of `ListRow`s with dividers between them. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column>
      {title ? <SectionTitle title={title} /> : null}
      <Card isEdgeToEdge>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
