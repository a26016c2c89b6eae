import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import type { Post } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { cachedPosts } from "../../api/cachedPosts";
import { favouritesQuery, likedIdsQuery, withLike } from "../../api/likes";
import { itemsOf } from "../../api/paged";
import { CardList } from "../../components/CardList";
import { PostCard } from "../../components/PostCard";
import { Screen } from "../../components/Screen";
import { strings } from "../../i18n/en";
import { useOutbox } from "../../store/outbox";

const renderPost = (post: Post): ReactElement => <PostCard post={post} />;

export function FavouritesScreen(): ReactElement {
  const query = useInfiniteQuery(favouritesQuery);
  const likedIds = useQuery(likedIdsQuery);
  const confirmed = likedIds.data ?? itemsOf(query.data).map(({ id }) => id);
  const ids = useOutbox((outbox) => outbox.errands)
    .filter((errand) => errand.kind === "like")
    .reduce(withLike, confirmed);
  const posts = cachedPosts();
  return (
    <Screen layout="list" title={strings.common.tabs.Favourites}>
      <CardList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), likedIds.refetch()]) }}
        items={ids.flatMap((id) => posts.get(id)?.post ?? [])}
        renderCard={renderPost}
        empty={{ icon: "heart", title: strings.feed.noFavourites }}
      />
    </Screen>
  );
}
