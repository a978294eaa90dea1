export async function seedBoards(): Promise<void> {}
