export async function seedInterviews(): Promise<void> {}
