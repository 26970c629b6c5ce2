import type { ReactNode } from 'react';
import { Grid } from '../../components/layout/Grid';
import { LoadingPlaceholder, PlaceholderBlock } from '../../components/states/LoadingPlaceholder';

interface TileGridPlaceholderProps {
  tileCount: number;
  tileHeight: number;
}

export function TileGridPlaceholder({
  tileCount,
  tileHeight,
}: TileGridPlaceholderProps): ReactNode {
  return (
    <LoadingPlaceholder>
      <Grid columnCount={2} wideColumnCount={4}>
        {Array.from({ length: tileCount }, (_, index) => (
          <PlaceholderBlock key={index} height={tileHeight} />
        ))}
      </Grid>
    </LoadingPlaceholder>
  );
}
