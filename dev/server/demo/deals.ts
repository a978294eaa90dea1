export async function seedDeals(): Promise<void> {}
