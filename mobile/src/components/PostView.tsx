import { dayInZone, type Post } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../context/ClockProvider";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { postPills } from "../utils/postPills";
import { dotted } from "../utils/text";
import { formatNearDay } from "../utils/when";
import { AppText } from "./AppText";
import { DocumentPanel } from "./DocumentPanel";
import { MarkdownBody } from "./MarkdownBody";
import { PhotoGallery } from "./PhotoGallery";
import { PillRow } from "./PillRow";
import { PostFacts } from "./PostFacts";

/** A whole post, as readers and the editor's preview show it. */
export function PostView({ post }: { post: Post }): ReactElement {
  const clock = useClock();
  const { publishAt, editedAt } = post;
  const dayOf = (instant: string): string => formatNearDay(dayInZone(instant, clock.zone), clock);
  return (
    <>
      <PhotoGallery pictures={post.images} part="lead" />
      <View style={shared.page}>
        <View style={shared.stack}>
          <PillRow pills={postPills(post, clock)} />
          <AppText level={2} variant="title">
            {post.title}
          </AppText>
          <AppText variant="small" tone="secondary">
            {dotted(
              publishAt && strings.feed.posted(dayOf(publishAt)),
              editedAt && strings.feed.edited(dayOf(editedAt)),
            )}
          </AppText>
        </View>
        <PostFacts post={post} />
        <MarkdownBody text={post.body} />
        <PhotoGallery pictures={post.images} part="rest" />
        {post.document && <DocumentPanel file={post.document} />}
      </View>
    </>
  );
}
