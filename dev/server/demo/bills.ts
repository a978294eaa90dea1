export async function seedBills(): Promise<void> {}
