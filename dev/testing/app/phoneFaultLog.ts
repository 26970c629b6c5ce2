import { screen } from '@testing-library/react-native';
import { listPhoneFaults } from './listPhoneFaults';

const recordedFaults = new Set<string>();

export function recordPhoneFaults(): void {
  for (const root of [screen.toJSON() ?? []].flat()) {
    listPhoneFaults(root).forEach(fault => recordedFaults.add(fault));
  }
}

/** Returns the recorded faults and clears the log. */
export function drainPhoneFaults(): string[] {
  const faults = [...recordedFaults];
  recordedFaults.clear();
  return faults;
}
