export const linkBase = (): { prefixes: string[]; path?: string } => ({
  prefixes: [],
  path: "app",
});
