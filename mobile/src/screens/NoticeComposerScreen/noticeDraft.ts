import { type NoticeInput, noticeInputSchema, type Topic, z } from "@tribal-news/contract";
import type { Person } from "../../components/PersonField";
import type { Sendable } from "../../hooks/useSending";
import { strings } from "../../i18n/en";

export interface NoticeDraft extends Sendable {
  topic: Topic;
  title: string;
  body: string;
  isForOne: boolean;
  audienceGroupIds: string[] | null;
  userId: string | null;
  /** Whose id that is, so that the sender can check it with no signal. */
  person: Person | null;
}

export const blankNotice = (): NoticeDraft => ({
  key: "",
  topic: "general",
  title: "",
  body: "",
  isForOne: false,
  audienceGroupIds: null,
  userId: null,
  person: null,
});

export const noticeDraftSchema: z.ZodType<NoticeInput, NoticeDraft> = z.preprocess(
  ({ topic, title, body, isForOne, audienceGroupIds, userId, person }: NoticeDraft, context) => {
    if (!isForOne) return { topic, title, body, audienceGroupIds };
    // With no person, the empty audience below would mean everyone.
    if (!userId || person?.id !== userId) {
      context.addIssue({
        code: "custom",
        path: ["userId"],
        message: strings.sending.notice.choosePerson,
      });
    }
    return { topic, title, body, audienceGroupIds: [], userId };
  },
  noticeInputSchema,
);
