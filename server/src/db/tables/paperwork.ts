import type { RequestStatus, SubmissionStatus, TicketStatus } from "@tribal-news/contract";
import type { Flag, JsonText, Millis } from "../columns";

export interface PaperworkTables {
  forms: {
    id: string;
    title: string;
    fields: JsonText;
    requiresSignature: Flag;
    open: Flag;
    /** Kept up to date by each write, so that the console never has to count. */
    unreviewed: number;
    createdAt: Millis;
  };
  /** `open` and `createdAt` are the form's, copied so that one index gives a reader's page. */
  formAudiences: { formId: string; audienceKey: string; open: Flag; createdAt: Millis };
  /** A submitted or discarded draft keeps its row, with no answers, so that no revision repeats. */
  drafts: {
    id: string;
    formId: string;
    userId: string;
    answers: JsonText | null;
    revision: number;
    updatedAt: Millis;
  };
  submissions: {
    id: string;
    formId: string;
    userId: string | null;
    status: SubmissionStatus;
    version: number;
    submittedAt: Millis;
    updatedAt: Millis;
  };
  /** `fields` holds the questions as they were when this version was sent. */
  submissionVersions: {
    submissionId: string;
    version: number;
    fields: JsonText;
    answers: JsonText;
    signatureKey: string | null;
    submittedAt: Millis;
  };
  documentRequests: {
    id: string;
    title: string;
    documentKey: string;
    internal: Flag;
    senderId: string | null;
    recipientUserId: string | null;
    status: RequestStatus;
    reason: string | null;
    correctionText: string | null;
    /** The recipient's name at the time of answering. */
    answeredAs: string | null;
    respondedAt: Millis | null;
    createdAt: Millis;
  };
  tickets: {
    id: string;
    userId: string;
    subject: string;
    status: TicketStatus;
    createdAt: Millis;
    updatedAt: Millis;
  };
  ticketMessages: {
    id: string;
    ticketId: string;
    position: number;
    authorId: string | null;
    fromStaff: Flag;
    text: string;
    attachmentKey: string | null;
    createdAt: Millis;
  };
}
