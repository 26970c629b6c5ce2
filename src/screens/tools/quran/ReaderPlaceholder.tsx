import type { ReactNode } from 'react';
import { BlocksPlaceholder } from '../../../components/states/BlocksPlaceholder';
import { SurahHeader, type SurahHeaderProps } from './SurahHeader';

const ROW_HEIGHTS = [88, 152, 88, 152];

/** The header needs no text, so it is drawn at once. That also starts a browser's font download. */
export function ReaderPlaceholder(headerProps: SurahHeaderProps): ReactNode {
  return (
    <>
      <SurahHeader {...headerProps} />
      <BlocksPlaceholder heights={ROW_HEIGHTS} />
    </>
  );
}
