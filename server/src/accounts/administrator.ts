import { type Registration, registrationSchema } from "@tribal-news/contract";
import type { Tx } from "../db/schema";
import type { Store } from "../db/store";
import { changeAccess } from "../people/access";
import { forgiveWrongPasswords } from "./attempts";
import { dropCodes } from "./codes";
import { hashPassword } from "./passwords";
import { replacePassword } from "./signIn";
import { changeProfile, createUser, findUserByEmail, type NewUser } from "./users";

/** Makes the address an administrator's, with this password and no earlier sign-in. Returns the id. */
export async function appointAdministrator(tx: Tx, person: NewUser): Promise<string> {
  await dropCodes(tx, person.email);
  await forgiveWrongPasswords(tx, person.email);
  const user = await findUserByEmail(tx, person.email);
  if (!user) return createUser(tx, { ...person, role: "admin" });
  await changeProfile(tx, user.id, { name: person.name });
  await replacePassword(tx, user.id, person.passwordHash);
  await changeAccess(tx, user.id, { role: "admin" });
  return user.id;
}

/** Creates a verified administrator, or restores one's access. Throws one error naming every fault. */
export async function ensureAdministrator(store: Store, given: Registration): Promise<void> {
  const { data, error } = registrationSchema.safeParse(given);
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join("\n"),
    );
  }
  const passwordHash = await hashPassword(data.password);
  await store.write((tx) => appointAdministrator(tx, { ...data, passwordHash }));
}
