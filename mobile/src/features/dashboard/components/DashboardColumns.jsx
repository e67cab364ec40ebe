import {Grid, useLayout} from '../../../design-system';

/** Lays its two children out side by side on a tablet, and one above the other on a phone. */
export function DashboardColumns({children}) {
  const {isTablet} = useLayout();
  return (
    <Grid columnCount={isTablet ? 2 : 1} gap={isTablet ? 'xl' : 'md'}>
      {children}
    </Grid>
  );
}
