import { FILE_TYPES, type Nation } from "@tribal-news/contract";
import { type Account, EVERYONE } from "../audience";
import { announce } from "../db/changes";
import type { Tx } from "../db/schema";
import { invalid } from "../http/refusal";
import { type Holder, holdFiles, releaseFiles } from "../media/holds";
import { reanchorPostTimes } from "../posts/reanchor";
import { loadCommunity, touchFeed } from "./queries";
import { findZone } from "./zones";

const LOGO_HOLDER: Holder = { type: "community", id: "logo" };
const PICTURE_TYPES = FILE_TYPES.filter((type) => type.startsWith("image/"));

export async function saveNation(tx: Tx, { name, timeZone, phone }: Nation): Promise<void> {
  const zone = findZone(timeZone);
  if (!zone) throw invalid({ timeZone: "Choose a time zone from the list." });
  const { zoneRules: earlierZone } = await loadCommunity(tx);
  await tx
    .updateTable("community")
    .set({ name, timeZone: zone.name, phone: phone === "" ? null : phone })
    .execute();
  await reanchorPostTimes(tx, earlierZone, zone);
  await touchFeed(tx);
  announce(tx, { type: "community", id: null, audience: [EVERYONE] });
}

export async function saveLogo(tx: Tx, account: Account, logoKey: string | null): Promise<void> {
  const keys = logoKey ? [logoKey] : [];
  await holdFiles(
    tx,
    account,
    LOGO_HOLDER,
    keys.map((key) => ({ key, field: "logoKey", accepts: PICTURE_TYPES })),
  );
  await releaseFiles(tx, LOGO_HOLDER, keys);
  await tx.updateTable("community").set({ logoKey }).execute();
}
