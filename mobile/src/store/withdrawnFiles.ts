import { cachedPosts } from "../api/cachedPosts";
import { hasStatus } from "../api/failure";
import { http } from "../api/http";
import { fileQuery } from "../api/media";
import { serverCache } from "../api/serverCache";
import { files } from "../device/files";
import { forgetFiles } from "./keptFiles";
import { currentOwner } from "./session";

function collectStrings(value: unknown, found: Set<string>): void {
  if (typeof value === "string") found.add(value);
  else if (value && typeof value === "object")
    for (const part of Object.values(value)) collectStrings(part, found);
}

/** A photo that no cached reply names cannot be shown, and may be from a withdrawn post. */
async function dropStrayPhotos(owner: string): Promise<void> {
  const keys = await files.keys("photos", owner);
  if (keys.length === 0 || owner !== currentOwner()) return;
  const named = new Set<string>();
  for (const { state } of serverCache.getQueryCache().getAll()) collectStrings(state.data, named);
  const strays = keys.filter((key) => !named.has(key));
  if (strays.length > 0) await files.remove("photos", owner, strays);
}

/** Someone chose to keep a download, so it goes only on the server's word. */
async function dropWithdrawnDownloads(owner: string): Promise<void> {
  const keys = await files.keys("documents", owner);
  const ofPosts = new Set([...cachedPosts().values()].map(({ post }) => post.documentKey));
  for (const key of keys.filter((each) => !ofPosts.has(each))) {
    if (owner !== currentOwner()) return;
    await http.get(`/media/${key}/about`).catch((error: unknown) => {
      if (!hasStatus(error, 404)) throw error;
      serverCache.removeQueries({ queryKey: fileQuery(key).queryKey });
      return forgetFiles([key]);
    });
  }
}

/** Call once the cached posts are known to be visible: their own files are not asked about. */
export async function dropWithdrawnFiles(): Promise<void> {
  const owner = currentOwner();
  await dropStrayPhotos(owner);
  await dropWithdrawnDownloads(owner);
}
