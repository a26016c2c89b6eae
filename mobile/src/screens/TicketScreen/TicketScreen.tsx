import { useMutation, useQueries, useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";
import { hasStatus } from "../../api/failure";
import { fileQuery } from "../../api/media";
import { closeTicket, threadQuery } from "../../api/tickets";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { NotLoaded } from "../../components/NotLoaded";
import { Notice } from "../../components/Notice";
import { Pill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import type { Reveal } from "../../components/ScrollPage";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { useOutbox } from "../../store/outbox";
import { ticketPill } from "../../utils/supportPills";
import { toastFailure } from "../../utils/toast";
import { Composer } from "./Composer";
import { SentMessage, UnsentMessage } from "./Messages";
import { styles } from "./TicketScreen.styles";

const words = strings.support.tickets;

export function TicketScreen({ route }: ScreenProps<"Ticket">): ReactElement {
  const { id } = route.params;
  const query = useQuery(threadQuery(id));
  const thread = hasStatus(query.error, 403, 404) ? undefined : query.data;
  const unsent = useOutbox((outbox) => outbox.errands)
    .filter((errand) => errand.kind === "ticketMessage")
    .filter((errand) => errand.ticketId === id);
  const closing = useMutation({ mutationFn: closeTicket, onError: toastFailure });

  const reveal = useRef<Reveal>(null);
  const newest = useRef<View>(null);
  const messages = [
    ...(thread?.messages ?? []).map((message) => (
      <SentMessage key={message.id} message={message} />
    )),
    ...unsent.map((errand) => <UnsentMessage key={errand.id} errand={errand} />),
  ];
  // A screenshot pushes the later messages down as it arrives.
  const attachmentsShown = useQueries({
    queries: (thread?.messages ?? []).flatMap(({ attachmentKey }) =>
      attachmentKey ? [fileQuery(attachmentKey)] : [],
    ),
  }).filter((file) => file.data).length;
  useEffect(() => {
    // A frame later, when the newest message has been laid out.
    const frame = requestAnimationFrame(() => {
      if (newest.current) reveal.current?.(newest.current, "start");
    });
    return () => cancelAnimationFrame(frame);
  }, [messages.length, attachmentsShown]);

  return (
    <Screen
      title={words.one}
      revealRef={reveal}
      footer={thread && <Composer key={id} ticketId={id} />}
    >
      {thread ? (
        <AppText level={2} variant="heading">
          {thread.subject}
        </AppText>
      ) : (
        <NotLoaded query={query} />
      )}
      {messages.map((message, position) => (
        <View
          key={message.key}
          collapsable={false}
          ref={position === messages.length - 1 ? newest : null}
        >
          {message}
        </View>
      ))}
      {thread && (
        <View style={styles.standing}>
          <View>
            <Pill {...ticketPill(thread.status)} />
          </View>
          {thread.status !== "closed" && (
            <Button
              look="text"
              icon="check"
              label={words.close}
              busy={closing.isPending}
              // A message that arrived after the closing would reopen the ticket.
              disabled={unsent.some((errand) => !errand.refusal)}
              onPress={() => closing.mutate(id)}
            />
          )}
        </View>
      )}
      {thread?.status === "closed" && <Notice tone="secondary" text={words.closedNote} />}
    </Screen>
  );
}
