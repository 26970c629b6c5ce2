export async function seedFees(): Promise<void> {}
