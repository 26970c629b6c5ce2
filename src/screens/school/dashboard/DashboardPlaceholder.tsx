import type { ReactNode } from 'react';
import { Grid } from '../../../components/layout/Grid';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../components/states/LoadingPlaceholder';
import { useIsWide } from '../../../hooks/useIsWide';

export function DashboardPlaceholder(): ReactNode {
  return (
    <LoadingPlaceholder>
      <Grid columnCount={2}>
        <PlaceholderBlock height={70} />
        <PlaceholderBlock height={70} />
      </Grid>
      <PlaceholderBlock height={useIsWide() ? 340 : 176} />
      <PlaceholderBlock width="35%" height={24} />
      <PlaceholderBlock height={128} />
    </LoadingPlaceholder>
  );
}
