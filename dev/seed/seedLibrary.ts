export async function seedLibrary(): Promise<void> {}
