import { useQuery } from "@tanstack/react-query";
import { alertAdvice } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { sentAlertQuery } from "../../api/alerts";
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
import { standingPill } from "../../utils/standingPill";
import { formatMoment } from "../../utils/when";
import { DeliveryCard } from "./DeliveryCard";
import { type Ending, EndingSheet } from "./EndingSheet";
import { PlainTextCard } from "./PlainTextCard";
import { UpdateSheet } from "./UpdateSheet";

const { control: words, endings, update } = strings.sending;

export function AlertControlScreen({
  navigation,
  route,
}: ScreenProps<"AlertControl">): ReactElement {
  const { id } = route.params;
  const clock = useClock();
  const query = useQuery(sentAlertQuery(id));
  const [sheet, setSheet] = useState<"update" | Ending | null>(null);
  const close = (): void => setSheet(null);
  const post = query.data;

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
  const dated = alert.endedAt ? words.ended : words.updated;
  return (
    <Screen title={words.title}>
      <View style={shared.card}>
        <View style={shared.wrap}>
          <Pill {...standingPill(alert)} />
          <Pill label={post.audienceNames.join(", ") || strings.common.everyone} />
        </View>
        <AppText level={2} variant="heading">
          {post.title}
        </AppText>
        <AppText>{alertAdvice(alert)}</AppText>
        <AppText variant="small" tone="secondary">
          {dated(formatMoment(alert.endedAt ?? alert.updatedAt, clock))}
        </AppText>
      </View>
      {!alert.ending && (
        <>
          <Button icon="bullhorn" label={update.open} onPress={() => setSheet("update")} />
          <Button
            look="outlined"
            icon="check"
            label={endings.allClear.open}
            onPress={() => setSheet("allClear")}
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
          onPress={() => setSheet("withdrawn")}
        />
      )}
      {sheet === "update" && <UpdateSheet post={post} alert={alert} onClose={close} />}
      {sheet && sheet !== "update" && <EndingSheet post={post} ending={sheet} onClose={close} />}
    </Screen>
  );
}
