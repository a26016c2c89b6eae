import type { Post } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { useLike } from "../hooks/useLike";
import { strings } from "../i18n/en";
import { dotted } from "../utils/text";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { styles } from "./LikeButton.styles";
import { Touchable } from "./Touchable";

const { feed } = strings;

export function LikeButton({
  post,
  look = "icon",
}: {
  post: Post;
  look?: "icon" | "button";
}): ReactElement {
  const { isLiked, isWaiting, toggle } = useLike(post.id);
  if (look === "button") {
    const label = isLiked ? feed.liked : feed.like;
    return (
      <Button
        look="outlined"
        icon="heart"
        outlineIcon={!isLiked}
        label={dotted(label, isWaiting && feed.waiting)}
        onPress={toggle}
      />
    );
  }
  const label = (isLiked ? feed.unlikeNamed : feed.likeNamed)(post.title);
  return (
    <Touchable
      label={isWaiting ? `${label}. ${feed.waiting}` : label}
      onPress={toggle}
      style={styles.heart}
    >
      {isWaiting && (
        <AppText variant="fixed" tone="secondary">
          {feed.waiting}
        </AppText>
      )}
      <Icon name="heart" size={20} outline={!isLiked} />
    </Touchable>
  );
}
