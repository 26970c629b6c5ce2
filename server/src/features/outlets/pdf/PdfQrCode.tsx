import { Path, Svg } from '@react-pdf/renderer';
import { LIGHT_PALETTE } from '@riwaq/core';
import QRCode from 'qrcode';
import type { ReactNode } from 'react';

/** The parent supplies the light margin that scanners need. */
export function PdfQrCode({ url, size }: { url: string; size: number }): ReactNode {
  const { modules } = QRCode.create(url);
  const squares = Array.from(modules.data, (isDark, index) =>
    isDark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z` : '',
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules.size} ${modules.size}`}>
      <Path d={squares.join('')} fill={LIGHT_PALETTE.text} />
    </Svg>
  );
}
