export async function seedQuotes(): Promise<void> {}
