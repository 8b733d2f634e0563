// A browser does no work for a closed page.

export function defineRefreshTask(): void {}

export async function registerRefreshTask(): Promise<void> {}
