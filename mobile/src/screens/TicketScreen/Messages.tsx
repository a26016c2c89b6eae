import type { TicketMessage } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { AttachmentView } from "../../components/AttachmentView";
import { Button } from "../../components/Button";
import { LinkedText } from "../../components/LinkedText";
import { Pill } from "../../components/Pill";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import { removeErrand, retryErrand } from "../../store/outbox";
import { useOwner } from "../../store/session";
import { shared } from "../../styles/shared";
import { toastFailure } from "../../utils/toast";
import { formatMoment } from "../../utils/when";
import { styles } from "./Messages.styles";

const words = strings.support.tickets;

export function SentMessage({ message }: { message: TicketMessage }): ReactElement {
  const clock = useClock();
  const { authorId, authorName, fromStaff, attachmentKey } = message;
  const isOwn = useOwner() === authorId;
  const author = fromStaff
    ? words.agent(authorName)
    : (authorName ?? strings.support.deletedAccount);
  return (
    <View style={[shared.card, isOwn ? styles.own : styles.theirs]}>
      <AppText variant="smallStrong" tone="secondary">
        {words.byLine(isOwn ? words.you : author, formatMoment(message.createdAt, clock))}
      </AppText>
      <LinkedText text={message.text} />
      {attachmentKey && <AttachmentView mediaKey={attachmentKey} label={words.screenshot} />}
    </View>
  );
}

interface UnsentMessageProps {
  errand: { id: string; text: string; refusal?: string };
}

export function UnsentMessage({ errand: { id, text, refusal } }: UnsentMessageProps): ReactElement {
  return (
    <View style={[shared.card, styles.own]}>
      {refusal ? (
        <Pill label={words.refused} tone="emergency" icon="exclamation-circle" />
      ) : (
        <Pill label={words.waiting} tone="caution" icon="clock" />
      )}
      <AppText selectable>{text}</AppText>
      {refusal ? (
        <>
          <AppText variant="smallStrong" tone="emergency">
            {refusal}
          </AppText>
          <Button
            look="text"
            label={strings.common.retry}
            onPress={() => retryErrand(id).catch(toastFailure)}
          />
          <Button
            look="text"
            label={words.discard}
            onPress={() => removeErrand(id).catch(toastFailure)}
          />
        </>
      ) : null}
    </View>
  );
}
