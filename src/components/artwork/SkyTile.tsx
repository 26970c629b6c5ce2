import { SKY_PERIODS } from '@riwaq/core';
import { memo, useId, type ReactNode } from 'react';
import Svg, { ClipPath, Defs, G, Image, Path } from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useAppServices } from '../../platform/appServices';
import { buildImageUrl } from '../../utils/buildImageUrl';
import { pickByHash } from '../../utils/pickByHash';
import { SkyDrawing } from './SkyDrawing';

/** In a 64 by 72 view box. */
export const ARCH_PATH =
  'M0 60V34C0 16 20 10 32 0C44 10 64 16 64 34V60a12 12 0 0 1-12 12H12A12 12 0 0 1 0 60z';

/** An organization's picture: a sky, which the photo `imageId` covers once it has loaded. */
export const SkyTile = memo(function SkyTile({
  organizationId,
  imageId,
  width = 64,
}: {
  organizationId: string;
  imageId?: string | null;
  width?: number;
}): ReactNode {
  const { serverUrl } = useAppServices();
  const { colors } = useAppTheme();
  const clipId = useId();
  return (
    <Svg aria-hidden width={width} height={(width * 72) / 64} viewBox="0 0 64 72">
      <Defs>
        <ClipPath id={clipId}>
          <Path d={ARCH_PATH} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <SkyDrawing
          period={pickByHash(SKY_PERIODS, organizationId)}
          width={66}
          height={74}
          skylineScale={0.36}
        />
        {imageId ? (
          <Image
            href={{ uri: buildImageUrl(serverUrl, imageId, 'thumbnail') }}
            width={64}
            height={72}
            preserveAspectRatio="xMidYMid slice"
          />
        ) : null}
      </G>
      <Path d={ARCH_PATH} fill="none" stroke={colors.onSkyTint} strokeWidth={1.5} />
    </Svg>
  );
});
