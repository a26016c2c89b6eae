// In Chromium NetInfo listens to `navigator.connection`, which misses these two events.
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  const listening = new AbortController();
  for (const event of ["online", "offline"]) window.addEventListener(event, report, listening);
  return () => listening.abort();
}
