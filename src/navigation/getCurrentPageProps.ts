import { Platform } from 'react-native';

/** Marks the link to the current screen: ARIA allows only aria-current, which phones lack. */
export function getCurrentPageProps(isCurrent: boolean): object {
  return Platform.OS === 'web'
    ? { 'aria-current': isCurrent ? 'page' : undefined }
    : { 'aria-selected': isCurrent };
}
