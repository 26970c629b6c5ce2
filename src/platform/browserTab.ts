/** What the app needs from the browser tab that it runs in. */
export interface BrowserTab {
  /** Asks before the tab closes or reloads, until the returned function is called. */
  preventUnload(): () => void;
  /** Moves keyboard focus to the screen that has just opened, as a page load would. */
  focusContent(): void;
  /** Calls `listener` once a newer release is ready, which `reload` then starts. */
  subscribeToReleases(listener: () => void): () => void;
  reload(): void;
}
