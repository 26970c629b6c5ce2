import type { ReactNode } from 'react';

/** A modal layer that is shown for as long as it is mounted. */
export interface ModalContainerProps {
  placement: 'bottom' | 'center';
  accessibilityLabel: string;
  /** Called for a backdrop press, Android's back button and the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

export const BACKDROP_OPACITY = 0.55;
