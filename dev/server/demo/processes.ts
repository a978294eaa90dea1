export async function seedProcesses(): Promise<void> {}
