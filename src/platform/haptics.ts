export interface Haptics {
  playFeedback(kind: 'tick' | 'success'): void;
}
