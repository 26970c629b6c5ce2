export async function seedOnboarding(): Promise<void> {}
