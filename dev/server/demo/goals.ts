export async function seedGoals(): Promise<void> {}
