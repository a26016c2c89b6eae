// PLACEHOLDER
export async function forgetFiles(_mediaKeys: string[]): Promise<void> {}
