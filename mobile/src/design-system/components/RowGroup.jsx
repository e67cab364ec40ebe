import {Children, Fragment} from 'react';
import {Card} from './Card';
import {Divider} from './Divider';

/** A card of rows with a divider between each pair. */
export function RowGroup({children, ...cardProps}) {
  return (
    <Card padding="rows" gap="none" {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
