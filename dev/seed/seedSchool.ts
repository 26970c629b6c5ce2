export async function seedSchool(): Promise<void> {}
