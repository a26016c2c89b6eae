import type { Post } from "@tribal-news/contract";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../context/ClockProvider";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { closingWords, eventWords } from "../utils/postWords";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { LinkedText } from "./LinkedText";
import { styles } from "./PostFacts.styles";

function Fact({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} />
      <View style={shared.fill}>{children}</View>
    </View>
  );
}

/** An event's or a job's times and place. */
export function PostFacts({ post }: { post: Post }): ReactElement | null {
  const clock = useClock();
  const event = eventWords(post, clock);
  const before = eventWords(
    { ...post, eventStart: post.previousEventStart, eventEnd: null },
    clock,
  );
  if (!event && post.category !== "job") return null;
  return (
    <View style={styles.box}>
      <Fact icon="clock">
        <AppText variant="strong">{event ? event.days : closingWords(post, clock)}</AppText>
        {event && <AppText>{event.hours}</AppText>}
        {event?.yourHours && (
          <AppText variant="small" tone="secondary">
            {event.yourHours}
          </AppText>
        )}
        {before && (
          <AppText variant="small" tone="secondary">
            {strings.feed.was}
            <AppText variant="small" tone="secondary" style={styles.struck}>
              {`${before.days}, ${before.hours}`}
            </AppText>
          </AppText>
        )}
      </Fact>
      {post.location ? (
        <Fact icon="map-marker-alt">
          <LinkedText text={post.location} />
        </Fact>
      ) : null}
    </View>
  );
}
