export async function seedCarpool(): Promise<void> {}
