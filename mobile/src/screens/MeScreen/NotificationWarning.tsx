import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import { FLEETING } from "../../api/serverCache";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { notifier } from "../../device/notifier";
import { strings } from "../../i18n/en";

const words = strings.inbox;

/** Says so when this device would stay silent in an emergency. */
export function NotificationWarning(): ReactElement | null {
  // As a query, it is asked again on return from the phone's settings.
  const { data } = useQuery({ queryKey: [FLEETING, "alertReach"], queryFn: notifier.alertReach });
  if (data === "unsupported") return <Notice text={words.browserOnly} />;
  if (data !== "blocked") return null;
  return (
    <Notice tone="caution" icon="bell-slash" text={words.blocked}>
      <Button
        look="outlined"
        label={words.openSettings}
        onPress={() => void Linking.openSettings()}
      />
    </Notice>
  );
}
