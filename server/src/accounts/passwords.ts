import { hash, verify } from "@node-rs/argon2";

// Two keyboards can spell the same accented password with different code points.
const canonical = (password: string): string => password.normalize("NFKC");

export const hashPassword = (password: string): Promise<string> => hash(canonical(password));

export const passwordMatches = (passwordHash: string, password: string): Promise<boolean> =>
  verify(passwordHash, canonical(password));
