import { Circle, Defs, LinearGradient, Path, Rect, Stop, Svg, View } from '@react-pdf/renderer';
import {
  createArcadePath,
  FIXED_COLORS,
  SKY_COLORS,
  SKY_GRADIENT_OFFSETS,
  SKYLINE,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useIsRightToLeft } from './pdfLanguage';
import { PDF_CONTENT_WIDTH } from './pdfLayout';

interface PdfSkyHeaderProps {
  height: number;
  skylineScale: number;
  /** Drawn at the start side, clear of the skyline. */
  children: ReactNode;
}

/** In skyline units: the bottom edge of the drawing, and the width that the mosque occupies. */
const SKYLINE_BOTTOM = 137;
const MOSQUE_WIDTH = 175;
const PADDING = 16;

export function PdfSkyHeader({ height, skylineScale, children }: PdfSkyHeaderProps): ReactNode {
  const isRightToLeft = useIsRightToLeft();
  const { gradient, skyline } = SKY_COLORS.afternoon;
  const size = { width: PDF_CONTENT_WIDTH / skylineScale, height: height / skylineScale };
  const box = { x: SKYLINE.width - size.width, y: SKYLINE_BOTTOM - size.height, ...size };

  return (
    <View style={{ height, borderRadius: 12, overflow: 'hidden', flexShrink: 0 }}>
      <View style={{ position: 'absolute', transform: `scaleX(${isRightToLeft ? -1 : 1})` }}>
        <Svg
          width={PDF_CONTENT_WIDTH}
          height={height}
          viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}
        >
          <Defs>
            <LinearGradient id="sky" x1={0.5} y1={0} x2={0.5} y2={1}>
              {gradient.map((color, index) => (
                <Stop key={color} offset={SKY_GRADIENT_OFFSETS[index] ?? 1} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect {...box} fill="url(#sky)" />
          <Circle
            cx={SKYLINE.sun.x}
            cy={SKYLINE.sun.y}
            r={SKYLINE.sun.radius}
            fill={FIXED_COLORS.sun}
          />
          <Path d={SKYLINE.distantPath} fill={skyline} fillOpacity={0.35} />
          <Path d={SKYLINE.mosquePath} fill={skyline} />
          <Rect {...box} y={SKYLINE.wallTop} fill={skyline} />
          <Path d={createArcadePath(box.width)} fill={FIXED_COLORS.gold} fillOpacity={0.55} />
        </Svg>
      </View>
      <View
        style={{
          alignSelf: isRightToLeft ? 'flex-end' : 'flex-start',
          justifyContent: 'center',
          width: PDF_CONTENT_WIDTH - MOSQUE_WIDTH * skylineScale,
          height: height - (SKYLINE_BOTTOM - SKYLINE.wallTop) * skylineScale,
          paddingHorizontal: PADDING,
        }}
      >
        {children}
      </View>
    </View>
  );
}
