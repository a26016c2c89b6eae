import type { Store } from "../db/store";
import { touchFeed } from "../community/queries";
import { forgetPerson as forgetForms } from "../forms/forgetPerson";
import { invalid } from "../http/refusal";
import { forgetPerson as forgetMail } from "../mail/counts";
import { checkNotLastAdministrator } from "../people/access";
import { setGroups } from "../people/memberships";
import { forgetPerson as forgetRequests } from "../requests/forgetPerson";
import { forgetPerson as forgetTickets } from "../tickets/forgetPerson";
import { checkLimit, settleGuess } from "./attempts";
import { dropCodes } from "./codes";
import { passwordMatches } from "./passwords";
import { announceAccount, loadUserRow } from "./users";

export async function deleteAccount(store: Store, userId: string, password: string): Promise<void> {
  const { email, passwordHash } = await loadUserRow(store.db, userId);
  await checkLimit(store.db, "confirmation", email);
  const isRight = await passwordMatches(passwordHash, password);
  await settleGuess(store, {
    kind: "confirmation",
    email,
    async act(tx) {
      const user = await loadUserRow(tx, userId);
      if (!isRight || user.passwordHash !== passwordHash) return null;
      await checkNotLastAdministrator(tx, user);
      for (const forget of [forgetForms, forgetMail, forgetRequests, forgetTickets]) {
        await forget(tx, userId);
      }
      await setGroups(tx, userId, []);
      await dropCodes(tx, email);
      // Foreign keys take the rest: sign-ins, likes and read marks go, and posts lose their author.
      await tx.deleteFrom("users").where("id", "=", userId).execute();
      await touchFeed(tx);
      announceAccount(tx, userId);
      return true;
    },
    whenWrong: () => invalid({ password: "This is not your password." }),
  });
}
