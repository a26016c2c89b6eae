import type { Post, PostChanges, PostInput, Zone } from "@tribal-news/contract";
import { randomUUID } from "expo-crypto";
import { CallFailure, hasCode, isOfflineFailure } from "../../api/failure";
import { type Attempts, changePost, createPost } from "../../api/managedPosts";
import { changedValues } from "../../hooks/useKeptDraft";
import { strings } from "../../i18n/en";
import { isOfflineNow } from "../../store/connection";
import { type PostForm, readValues, valuesOf } from "./postValues";

/**
 * Only what was edited: a time sent again would move the post, and other fields could undo a
 * colleague's edit. A field of an unanswered attempt goes again, since that may have landed.
 */
function changesTo(stored: Post, input: PostInput, zone: Zone, sent?: PostChanges): PostChanges {
  const before = readValues(valuesOf(stored, zone), zone).input;
  const changed = { ...sent, ...changedValues(input, before), status: true };
  return Object.fromEntries(Object.entries(input).filter(([name]) => name in changed));
}

function withVersion(attempts: Attempts | null, version: PostChanges): Attempts {
  if (!attempts) return { key: randomUUID(), versions: [version] };
  if (JSON.stringify(attempts.versions[0]) === JSON.stringify(version)) return attempts;
  return { ...attempts, versions: [version, ...attempts.versions] };
}

/** Only the first version is guarded: a later one may follow the person's own, or the warning. */
async function changeOrWarn(form: PostForm, stored: Post, attempts: Attempts): Promise<Post> {
  const [version, ...older] = attempts.versions;
  if (older.length > 0) return changePost(stored.id, attempts);
  const body = version.body === undefined ? undefined : stored.body;
  try {
    return await changePost(stored.id, attempts, { title: stored.title, body });
  } catch (error) {
    if (hasCode(error, "edited_elsewhere")) {
      form.setValue("attempts", { ...attempts, versions: [version, version] });
    }
    throw error;
  }
}

const notSent = (): CallFailure =>
  new CallFailure(0, { code: "offline", message: strings.editor.keptOffline });

export async function sendPost(
  form: PostForm,
  input: PostInput,
  zone: Zone,
  stored?: Post,
  basis?: Post,
): Promise<Post> {
  if (isOfflineNow()) throw notSent();
  const { attempts: earlier, isUnconfirmed, notifyAgain } = form.getValues();
  const version = stored
    ? {
        ...changesTo(stored, input, zone, earlier?.versions[0]),
        notifyAgain: notifyAgain && input.status === "published",
      }
    : input;
  const attempts = withVersion(earlier, version);
  form.setValue("attempts", attempts);
  form.setValue("isUnconfirmed", true);
  try {
    return await (basis ? changeOrWarn(form, basis, attempts) : createPost(attempts));
  } catch (error) {
    if (isOfflineFailure(error)) throw notSent();
    form.setValue("isUnconfirmed", isUnconfirmed);
    throw error;
  }
}
