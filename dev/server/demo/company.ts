export async function seedCompany(): Promise<void> {}
