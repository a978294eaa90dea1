export async function seedInvoices(): Promise<void> {}
