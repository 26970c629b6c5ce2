/** Runs the hooks that must be active on every screen. */
export function BackgroundTasks(): null {
  return null;
}
