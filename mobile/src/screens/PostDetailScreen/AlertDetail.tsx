import { useQuery } from "@tanstack/react-query";
import { alertAsText, type Community, dialLink, type Post } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { Linking, View } from "react-native";
import { alertsQuery } from "../../api/feed";
import { AlertSummary } from "../../components/AlertSummary";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { DocumentPanel } from "../../components/DocumentPanel";
import { LikeButton } from "../../components/LikeButton";
import { MarkdownBody } from "../../components/MarkdownBody";
import { PhotoGallery } from "../../components/PhotoGallery";
import { PillRow } from "../../components/PillRow";
import { RoundButton } from "../../components/RoundButton";
import { Screen } from "../../components/Screen";
import { useClock } from "../../context/ClockProvider";
import { printHtml } from "../../device/printing";
import { shareText } from "../../device/sharing";
import { useCommunity } from "../../hooks/useCommunity";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";
import { alertPoster } from "../../utils/alertPoster";
import { audienceOf } from "../../utils/postWords";
import { dotted } from "../../utils/text";
import { showToast, toastFailure } from "../../utils/toast";
import { formatMoment } from "../../utils/when";
import { AlertTimeline } from "./AlertTimeline";

const { alerts, feed } = strings;

function call(phone: string): void {
  Linking.openURL(dialLink(phone)).catch(() =>
    showToast(alerts.callFailed(phone), { tone: "problem" }),
  );
}

/** Sharing sends the words with the link, since whoever gets them may have no data. */
function PassOnButtons({ post, community }: { post: Post; community: Community }): ReactElement {
  const text = alertAsText(post, community);
  const print = (): void => void printHtml(alertPoster(text)).catch(toastFailure);
  const share = (): void => void shareText({ title: post.title, text }).catch(toastFailure);
  return (
    <>
      <RoundButton icon="print" label={alerts.print} onPress={print} />
      {post.audienceGroupIds.length === 0 && (
        <RoundButton icon="share-alt" label={alerts.share} onPress={share} />
      )}
    </>
  );
}

interface AlertDetailProps {
  post: Post;
  checkedAt: number;
}

const stepsTaken = ({ alert }: Post): number =>
  alert ? alert.updates.length + (alert.ending ? 1 : 0) : 0;

/** A live change to an alert fetches only the strip, so its copy is shown unless it is the older. */
function useLatest(given: AlertDetailProps): AlertDetailProps {
  const { data, dataUpdatedAt } = useQuery(alertsQuery);
  const post = data?.find(({ id }) => id === given.post.id);
  if (!post || stepsTaken(post) < stepsTaken(given.post)) return given;
  return { post, checkedAt: Math.max(dataUpdatedAt, given.checkedAt) };
}

export function AlertDetail(props: AlertDetailProps): ReactElement | null {
  const { post, checkedAt } = useLatest(props);
  const clock = useClock();
  const community = useCommunity();
  const { alert } = post;
  if (!alert) return null;

  const phone = community?.phone;
  const sentAt = post.publishAt ?? alert.updatedAt;
  // The body was written for the first message, and what came later may contradict it.
  const isOvertaken = post.body !== "" && (alert.updates.length > 0 || alert.ending !== null);
  return (
    <Screen
      layout="bleed"
      title={alerts.title}
      actions={community && <PassOnButtons post={post} community={community} />}
      footer={
        <ButtonRow>
          <LikeButton post={post} look="button" />
          {phone && <Button icon="phone-alt" label={alerts.call} onPress={() => call(phone)} />}
        </ButtonRow>
      }
    >
      <AlertSummary title={post.title} alert={alert} checkedAt={checkedAt} />
      <View style={shared.page}>
        <AlertTimeline alert={alert} sentAt={sentAt} />
        <View style={shared.rule} />
        {post.audienceNames.length > 0 && (
          <PillRow pills={[{ label: audienceOf(post), icon: "lock" }]} />
        )}
        <AppText variant="small" tone="secondary">
          {dotted(
            isOvertaken ? alerts.firstMessage : feed.kinds.news,
            alerts.posted(formatMoment(sentAt, clock)),
          )}
        </AppText>
        <MarkdownBody text={post.body} />
        <PhotoGallery pictures={post.images} />
        {post.document && <DocumentPanel file={post.document} />}
      </View>
    </Screen>
  );
}
