import type { ReactElement } from "react";
import { View } from "react-native";
import { isOfflineFailure, messageOf } from "../api/failure";
import { type Sending, wasSentBefore } from "../hooks/useSending";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { BottomSheet, type BottomSheetProps } from "./BottomSheet";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { GuardedButton } from "./GuardedButton";
import { Notice } from "./Notice";

const words = strings.sending;

export function NotSent({ failure }: { failure: unknown }): ReactElement | null {
  if (!failure) return null;
  const reason = isOfflineFailure(failure) ? words.unconfirmed : words.refused(messageOf(failure));
  const text = wasSentBefore(failure) ? words.alreadySent : reason;
  return <Notice tone="emergency" icon="exclamation-circle" text={text} />;
}

interface SendSheetProps extends Pick<BottomSheetProps, "title" | "children"> {
  sending: Sending;
  sendLabel: string;
  isDangerous?: boolean;
  onClose?: () => void;
}

/** The one confirmation. It stays open until the server confirms, with any failure by the button. */
export function SendSheet(props: SendSheetProps): ReactElement {
  const { sending, title, children, onClose = sending.stopReviewing } = props;
  const { failure, isSending } = sending;
  const action = wasSentBefore(failure)
    ? { label: words.sendAnother, onPress: sending.sendAsNew }
    : { label: failure ? strings.common.retry : props.sendLabel, onPress: sending.send };
  // Closing cannot call back a request, so it must not look as if it did.
  const close = (): void => (isSending ? undefined : onClose());
  return (
    <BottomSheet
      title={title}
      onClose={close}
      footer={
        <View style={shared.stack}>
          <NotSent failure={failure} />
          <ButtonRow>
            <Button
              look="outlined"
              label={strings.common.cancel}
              disabled={isSending}
              onPress={close}
            />
            <GuardedButton
              key={String(wasSentBefore(failure))}
              look={props.isDangerous ? "danger" : "filled"}
              busy={isSending}
              {...action}
            />
          </ButtonRow>
        </View>
      }
    >
      {children}
    </BottomSheet>
  );
}
