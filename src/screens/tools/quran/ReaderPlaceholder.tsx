import type { ReactNode } from 'react';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../components/states/LoadingPlaceholder';
import { SurahHeader, type SurahHeaderProps } from './SurahHeader';

const ROW_HEIGHTS = [88, 152, 88, 152];

/** The header needs no text, so it is drawn at once. That also starts a browser's font download. */
export function ReaderPlaceholder(headerProps: SurahHeaderProps): ReactNode {
  return (
    <>
      <SurahHeader {...headerProps} />
      <LoadingPlaceholder>
        {ROW_HEIGHTS.map((height, index) => (
          <PlaceholderBlock key={index} height={height} />
        ))}
      </LoadingPlaceholder>
    </>
  );
}
