import type { DocumentRequest, RequestStatus, TicketStatus } from "@tribal-news/contract";
import type { PillProps } from "../components/Pill";
import { strings } from "../i18n/en";
import type { Tone } from "../styles/tokens";

const { requests, tickets } = strings.support;

const TONES: Record<RequestStatus | TicketStatus, Tone> = {
  pending: "caution",
  authorized: "event",
  rejected: "emergency",
  corrected: "news",
  open: "news",
  answered: "event",
  closed: "secondary",
};

export const requestPills = ({ status, internal }: DocumentRequest): PillProps[] => [
  { label: requests.status[status], tone: TONES[status] },
  ...(internal ? [{ label: requests.internal }] : []),
];

export const ticketPill = (status: TicketStatus): PillProps => ({
  label: tickets.status[status],
  tone: TONES[status],
});
