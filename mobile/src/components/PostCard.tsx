import type { Post } from "@tribal-news/contract";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../context/ClockProvider";
import { useAddToCalendar } from "../hooks/useAddToCalendar";
import { strings } from "../i18n/en";
import { navigator } from "../navigations/routes";
import { shared } from "../styles/shared";
import { hasLargeText } from "../styles/tokens";
import { eventWords, gistBesideTile, gistOf, kindOf } from "../utils/postWords";
import { capitalised, formatAgo } from "../utils/when";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { DateTile } from "./DateTile";
import { LikeButton } from "./LikeButton";
import { Photo } from "./Photo";
import { PillRow } from "./PillRow";
import { styles } from "./PostCard.styles";
import { postPills } from "./postPills";
import { Touchable } from "./Touchable";

const { feed } = strings;

export const PostCard = memo(function PostCard({
  post,
  isPinned,
}: {
  post: Post;
  isPinned?: boolean;
}): ReactElement {
  const clock = useClock();
  const addToCalendar = useAddToCalendar();
  const event = eventWords(post, clock);
  const gist = gistOf(post, clock);
  const age = post.publishAt && capitalised(formatAgo(post.publishAt, clock));
  const pills = postPills(post, clock);
  if (isPinned) pills.unshift({ label: feed.pinned, tone: "brand", icon: "thumbtack" });
  const [picture] = post.images;
  const tiled = hasLargeText ? null : event;
  // A tile says "event" by itself, and a pin needs the room.
  const shownPills =
    tiled || isPinned ? pills.filter(({ label }) => label !== kindOf(post)) : pills;

  return (
    <View style={[shared.card, styles.card, isPinned && styles.pinned]}>
      <Touchable
        role="link"
        label={[post.title, ...pills.map(({ label }) => label), gist, age]
          .filter(Boolean)
          .join(". ")}
        onPress={() => navigator.navigate("PostDetail", { id: post.id })}
        style={shared.stack}
      >
        {picture && <Photo picture={picture} width={480} style={styles.photo} />}
        <View style={styles.summary}>
          {tiled && <DateTile day={tiled.firstDay} />}
          <View style={styles.words}>
            {shownPills.length > 0 && <PillRow pills={shownPills} />}
            <AppText variant="subheading">{post.title}</AppText>
            {gist !== "" && (
              <AppText variant="small" tone="secondary">
                {tiled ? gistBesideTile(tiled, post.location, clock) : gist}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
      <View style={[shared.wrap, styles.footer]}>
        {event && !post.cancelled && event.end > clock.now ? (
          <Button
            look="text"
            icon="calendar-plus"
            label={feed.addToCalendar}
            spokenLabel={feed.addNamedToCalendar(post.title)}
            onPress={() => addToCalendar(post)}
          />
        ) : (
          <AppText aria-hidden variant="small" tone="secondary">
            {age}
          </AppText>
        )}
        <LikeButton post={post} />
      </View>
    </View>
  );
});
