export async function seedActivities(): Promise<void> {}
