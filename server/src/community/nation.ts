import { type Nation, PICTURE_TYPES } from "@tribal-news/contract";
import { type Account, EVERYONE } from "../audience";
import { announce } from "../db/changes";
import type { Tx } from "../db/schema";
import { invalid } from "../http/refusal";
import { type Holder, replaceFiles } from "../media/holds";
import { reanchorPostTimes } from "../posts/reanchor";
import { loadCommunity, touchFeed } from "./queries";
import { findZone } from "./zones";

const LOGO_HOLDER: Holder = { type: "community", id: "logo" };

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
  const logo = logoKey ? [{ key: logoKey, field: "logoKey", accepts: PICTURE_TYPES }] : [];
  await replaceFiles(tx, account, LOGO_HOLDER, logo);
  await tx.updateTable("community").set({ logoKey }).execute();
}
