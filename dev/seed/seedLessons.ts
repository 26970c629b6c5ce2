export async function seedLessons(): Promise<void> {}
