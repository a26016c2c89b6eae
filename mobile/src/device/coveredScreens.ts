/** Phones do this by themselves. */
export function hideCoveredScreens(): void {}
