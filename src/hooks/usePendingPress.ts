import { useState } from 'react';

/** Wraps `onPress` so that `isPending` is true while a promise that it returned is unsettled. */
export function usePendingPress(onPress?: () => unknown): {
  isPending: boolean;
  handlePress: () => unknown;
} {
  const [isPending, setIsPending] = useState(false);

  function handlePress(): unknown {
    if (isPending) {
      return undefined;
    }
    const result = onPress?.();
    if (!(result instanceof Promise)) {
      return result;
    }
    setIsPending(true);
    return result.finally(() => setIsPending(false));
  }

  return { isPending, handlePress };
}
