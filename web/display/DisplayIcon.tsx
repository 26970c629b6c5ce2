import type { ReactNode } from 'react';
import glyphMap from '../../src/assets/iconGlyphs.json';
import type { IconName } from '../../src/constants/icons';

export function DisplayIcon({ name }: { name: IconName }): ReactNode {
  return (
    <span aria-hidden className="icon">
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}
