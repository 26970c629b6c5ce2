/** Coordinates the instances of the app that share one storage: a browser's tabs. */
export interface InstanceCoordinator {
  runExclusive<Result>(lockName: string, runTask: () => Promise<Result>): Promise<Result>;
  /** Notifies the other instances only. */
  broadcast(topic: string): void;
  subscribe(topic: string, listener: () => void): () => void;
}
