import { useNavigation } from "@react-navigation/native";
import type { Post } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { LinkCard } from "../../components/LinkCard";
import type { PillProps } from "../../components/Pill";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import type { Tone } from "../../styles/tokens";
import { type PostState, stateOf } from "../../utils/postState";
import { audienceOf } from "../../utils/postWords";
import { dotted } from "../../utils/text";
import { formatMoment } from "../../utils/when";

const words = strings.editor;
const TONES: Record<PostState, Tone> = {
  published: "event",
  scheduled: "news",
  draft: "caution",
  archived: "secondary",
};

function pillsFor(post: Post): PillProps[] {
  // The shared clock ticks too slowly for a post that was published a moment ago.
  const state = stateOf(post, Date.now());
  const pills: PillProps[] = [{ label: words.states[state], tone: TONES[state] }];
  if (post.alert) pills.push({ label: words.marks.alert, tone: "emergency" });
  if (post.pinned) pills.push({ label: words.marks.pinned, icon: "thumbtack" });
  if (post.featured) pills.push({ label: words.marks.featured, icon: "star" });
  if (post.cancelled) pills.push({ label: words.marks.cancelled });
  return pills;
}

export function ManagedPostCard({ post }: { post: Post }): ReactElement {
  const navigation = useNavigation();
  const clock = useClock();
  return (
    <LinkCard
      title={post.title}
      pills={pillsFor(post)}
      detail={dotted(
        post.kind === "pressRelease" ? words.pressRelease : words.categories[post.category],
        audienceOf(post),
        post.publishAt && formatMoment(post.publishAt, clock),
      )}
      onPress={() =>
        navigation.navigate(post.alert ? "AlertControl" : "PostEditor", { id: post.id })
      }
    />
  );
}
