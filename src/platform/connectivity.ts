export interface Connectivity {
  /** Calls `listener` with the current state and after each change. Returns an unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
