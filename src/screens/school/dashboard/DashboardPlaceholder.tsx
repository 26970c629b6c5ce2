import type { ReactNode } from 'react';
import { Grid } from '../../../components/layout/Grid';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../components/states/LoadingPlaceholder';
import { useIsWide } from '../../../hooks/useIsWide';

export function DashboardPlaceholder(): ReactNode {
  const isWide = useIsWide();
  const tileCount = isWide ? 4 : 2;
  return (
    <LoadingPlaceholder>
      <Grid columnCount={tileCount}>
        {Array.from({ length: tileCount }, (_, index) => (
          <PlaceholderBlock key={index} height={70} />
        ))}
      </Grid>
      <PlaceholderBlock height={isWide ? 340 : 176} />
      <PlaceholderBlock width="35%" height={24} />
      <PlaceholderBlock height={128} />
    </LoadingPlaceholder>
  );
}
