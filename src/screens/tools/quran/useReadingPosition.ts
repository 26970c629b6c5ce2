import type { AyahReference } from '@riwaq/core';
import { useEffect, useState } from 'react';
import { lastReadChanged } from '../../../store/quranSlice';
import { useAppDispatch } from '../../../store/storeHooks';

interface ReadingPosition {
  position: AyahReference;
  setPosition: (position: AyahReference) => void;
  /** Increases with each new `target` object, even one for the same ayah. */
  jumpCount: number;
}

/** Jumps to `target`, follows `setPosition` from there, and stores the result as the last read. */
export function useReadingPosition(target: AyahReference): ReadingPosition {
  const dispatch = useAppDispatch();
  const [position, setPosition] = useState(target);
  const [lastJump, setLastJump] = useState({ target, count: 0 });

  if (lastJump.target !== target) {
    setLastJump({ target, count: lastJump.count + 1 });
    setPosition(target);
  }

  useEffect(() => {
    dispatch(lastReadChanged(position));
  }, [dispatch, position]);

  return { position, setPosition, jumpCount: lastJump.count };
}
