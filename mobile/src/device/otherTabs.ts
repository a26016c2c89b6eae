// A phone runs one copy of the app. In a browser, several tabs share one store.

/** Marks whose things this tab is using. Resolves to the owners that open tabs use, this one's too. */
export const claimOwner = async (owner: string): Promise<string[]> => [owner];

/** Runs `work` while no other tab runs work of the same name. */
export const alone = <Result>(_name: string, work: () => Promise<Result>): Promise<Result> =>
  work();

/** Hears the key of each row that another tab writes or removes. Returns how to stop. */
export function onStoredElsewhere(_listener: (key: string) => void): () => void {
  return () => {};
}

export function announceSignOut(_owner: string): void {}

/** Returns how to stop. */
export function onSignOutElsewhere(_listener: (owner: string) => void): () => void {
  return () => {};
}
