import {Grid, useLayout} from '../../../design-system';

// Below this window width, half a card cannot hold a figure between its currency and its unit.
const MIN_TWO_COLUMN_WIDTH = 375;

export function FigureGrid({children}) {
  const {width} = useLayout();
  return <Grid columnCount={width < MIN_TWO_COLUMN_WIDTH ? 1 : 2}>{children}</Grid>;
}
