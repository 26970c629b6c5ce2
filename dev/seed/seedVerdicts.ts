export async function seedVerdicts(): Promise<void> {}
