import type { Post } from "@tribal-news/contract";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../context/ClockProvider";
import { useCardPhotoWidth } from "../hooks/useCardPhotoWidth";
import { strings } from "../i18n/en";
import { navigator } from "../navigations/routes";
import { shared } from "../styles/shared";
import { hasLargeText } from "../styles/tokens";
import { addToCalendar } from "../utils/addToCalendar";
import { postPills } from "../utils/postPills";
import { eventWords, gistBesideTile, gistOf, kindOf } from "../utils/postWords";
import { capitalised } from "../utils/text";
import { formatAgo } from "../utils/when";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { DateTile } from "./DateTile";
import { LikeButton } from "./LikeButton";
import { Photo } from "./Photo";
import type { PillProps } from "./Pill";
import { PillRow } from "./PillRow";
import { styles } from "./PostCard.styles";
import { Touchable } from "./Touchable";

const { feed } = strings;

const STANDINGS = {
  pinned: { label: feed.pinned, tone: "brand", icon: "thumbtack" },
  featured: { label: feed.featured, tone: "brand", icon: "star" },
} satisfies Record<string, PillProps>;

export interface PostCardProps {
  post: Post;
  /** Why it stands above the list. */
  standing?: keyof typeof STANDINGS;
}

export const PostCard = memo(function PostCard({ post, standing }: PostCardProps): ReactElement {
  const clock = useClock();
  const photoWidth = useCardPhotoWidth();
  const event = eventWords(post, clock);
  const tiled = hasLargeText ? null : event;
  const gist = gistOf(post, clock);
  const age = post.publishAt && capitalised(formatAgo(post.publishAt, clock));
  const pills = postPills(post, clock);
  if (standing) pills.unshift(STANDINGS[standing]);
  const isPinned = standing === "pinned";
  const [picture] = post.images;
  // A tile says "event" by itself, and a pin needs the room.
  const shownPills =
    tiled || isPinned ? pills.filter(({ label }) => label !== kindOf(post)) : pills;

  return (
    <View style={[shared.card, styles.card, isPinned && styles.pinned]}>
      <Touchable
        role="link"
        label={[post.title, ...pills.map(({ label }) => label), ...gist, age]
          .filter(Boolean)
          .join(". ")}
        onPress={() => navigator.navigate("PostDetail", { id: post.id })}
        style={shared.stack}
      >
        {picture && <Photo picture={picture} width={photoWidth} style={styles.photo} />}
        <View style={styles.summary}>
          {tiled && <DateTile day={tiled.firstDay} />}
          <View style={styles.words}>
            {shownPills.length > 0 && <PillRow pills={shownPills} />}
            <AppText variant="subheading">{post.title}</AppText>
            {gist.length > 0 && (
              <AppText variant="small" tone="secondary">
                {(tiled ? gistBesideTile(tiled, post.location, clock) : gist).join("\n")}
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
