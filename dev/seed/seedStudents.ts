export async function seedStudents(): Promise<void> {}
