export async function seedBilling(): Promise<void> {}
