export async function seedIdeas(): Promise<void> {}
