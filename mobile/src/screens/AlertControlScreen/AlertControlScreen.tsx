import { useQuery } from "@tanstack/react-query";
import { alertAdvice } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { sentAlertQuery } from "../../api/alerts";
import { alertsQuery } from "../../api/feed";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { NotLoaded } from "../../components/NotLoaded";
import { Pill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { shared } from "../../styles/shared";
import { lastChangeOf } from "../../utils/alertWords";
import { audienceOf } from "../../utils/postWords";
import { standingPill } from "../../utils/standingPill";
import { formatMoment } from "../../utils/when";
import { DeliveryCard } from "./DeliveryCard";
import { type Ending, EndingSheet } from "./EndingSheet";
import { PlainTextCard } from "./PlainTextCard";
import { orderUpdate, type UpdateDraft } from "./updateDraft";
import { UpdateSheet } from "./UpdateSheet";

const { control: words, endings, update, area, until } = strings.sending;

type Sheet = { order?: UpdateDraft; ending?: Ending };

export function AlertControlScreen({
  navigation,
  route,
}: ScreenProps<"AlertControl">): ReactElement {
  const { id } = route.params;
  const clock = useClock();
  const query = useQuery(sentAlertQuery(id));
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const close = (): void => setSheet(null);
  // The console's copy is not kept on the phone, and an update may have to be written with no signal.
  const inStrip = useQuery(alertsQuery).data?.find((each) => each.id === id);
  const post = query.data ?? inStrip;

  if (!post?.alert || post.status === "draft") {
    return (
      <Screen title={words.title}>
        {post ? (
          <EmptyState icon="broadcast-tower" title={words.notAnAlert} />
        ) : (
          <NotLoaded query={query} />
        )}
      </Screen>
    );
  }
  const { alert } = post;
  const order = orderUpdate(post.title);
  return (
    <Screen title={words.title}>
      <View style={shared.card}>
        <View style={shared.wrap}>
          <Pill {...standingPill(alert)} />
          <Pill label={audienceOf(post, Infinity)} />
        </View>
        <AppText level={2} variant="heading">
          {post.title}
        </AppText>
        <AppText>{alertAdvice(alert)}</AppText>
        {alert.area && <AppText tone="secondary">{area(alert.area)}</AppText>}
        {alert.expiresAt && !alert.ending && (
          <AppText tone="secondary">{until(formatMoment(alert.expiresAt, clock))}</AppText>
        )}
        <AppText variant="small" tone="secondary">
          {lastChangeOf(alert, clock)}
        </AppText>
      </View>
      {!alert.ending && (
        <>
          {order && (
            <Button
              look="danger"
              icon="running"
              label={update.raise}
              onPress={() => setSheet({ order })}
            />
          )}
          <Button icon="bullhorn" label={update.open} onPress={() => setSheet({})} />
          <Button
            look="outlined"
            icon="check"
            label={endings.allClear.open}
            onPress={() => setSheet({ ending: "allClear" })}
          />
        </>
      )}
      <DeliveryCard id={id} />
      <PlainTextCard post={post} />
      <Button
        look="text"
        label={words.view}
        onPress={() => navigation.navigate("PostDetail", { id })}
      />
      {!alert.ending && (
        <Button
          look="text"
          icon="undo"
          label={endings.withdrawn.open}
          onPress={() => setSheet({ ending: "withdrawn" })}
        />
      )}
      {sheet?.ending && <EndingSheet post={post} ending={sheet.ending} onClose={close} />}
      {sheet && !sheet.ending && (
        <UpdateSheet post={post} alert={alert} order={sheet.order} onClose={close} />
      )}
    </Screen>
  );
}
