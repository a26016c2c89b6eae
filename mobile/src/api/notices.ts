import type { InboxItem, NoticeInput } from "@tribal-news/contract";
import { http } from "./http";

export const sendNotice = (input: NoticeInput, key: string): Promise<InboxItem> =>
  http.post("/admin/notifications", input, key);
