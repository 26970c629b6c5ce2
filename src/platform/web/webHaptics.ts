import type { Haptics } from '../haptics';

export const webHaptics: Haptics = {
  // Safari has no Vibration API.
  playFeedback: kind => navigator.vibrate?.(kind === 'tick' ? 10 : [30, 60, 30]),
};
