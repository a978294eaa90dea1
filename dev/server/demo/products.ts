export async function seedProducts(): Promise<void> {}
