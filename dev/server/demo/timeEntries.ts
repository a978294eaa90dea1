export async function seedTimeEntries(): Promise<void> {}
