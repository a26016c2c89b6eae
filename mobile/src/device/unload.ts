/** Has a browser ask before a reload or a closed tab. A phone cannot ask. Returns how to stop. */
export function askBeforeUnload(): () => void {
  return () => {};
}
