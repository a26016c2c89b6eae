import type { FileType } from "@tribal-news/contract";
import type { Millis } from "../columns";

export type HolderType = "post" | "community" | "draft" | "submission" | "request" | "ticket";

export interface MediaTables {
  media: {
    key: string;
    uploaderId: string | null;
    mime: FileType;
    name: string;
    size: number;
    width: number | null;
    height: number | null;
    placeholder: string | null;
    createdAt: Millis;
    /** When a record last let go of it. */
    releasedAt: Millis | null;
  };
  mediaHolds: {
    mediaKey: string;
    holderType: HolderType;
    holderId: string;
    ownerId: string | null;
  };
}
