import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { deliveryQuery } from "../../api/alerts";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { NotLoaded } from "../../components/NotLoaded";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";

const words = strings.sending.delivery;

export function DeliveryCard({ id }: { id: string }): ReactElement {
  const query = useQuery(deliveryQuery(id));
  if (!query.data) return <NotLoaded query={query} />;
  const { addressed, mailed, waiting, failed, mailDelivers } = query.data;
  return (
    <View style={shared.card}>
      <AppText level={2} variant="strong">
        {words.title}
      </AppText>
      <AppText>{words.addressed(addressed)}</AppText>
      {mailDelivers ? (
        <>
          <AppText>{words.mailed(mailed)}</AppText>
          {waiting > 0 && <AppText>{words.waiting(waiting)}</AppText>}
          {failed > 0 && <AppText tone="emergency">{words.failed(failed)}</AppText>}
          <AppText variant="small" tone="secondary">
            {words.note}
          </AppText>
        </>
      ) : (
        <Notice tone="caution" text={words.noMail} />
      )}
    </View>
  );
}
