import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { managedPostsQuery } from "../../api/managedPosts";
import { itemsOf } from "../../api/paged";
import { Button } from "../../components/Button";
import { CardList } from "../../components/CardList";
import { ChipRow } from "../../components/ChipRow";
import { Screen } from "../../components/Screen";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import type { PostState } from "../../utils/postState";
import { ManagedPostCard } from "./ManagedPostCard";
import { UnsentPosts } from "./UnsentPosts";

const words = strings.editor;
const STATES = ["published", "scheduled", "draft", "archived"] as const;
const FILTERS = [
  { label: words.all, value: undefined },
  ...STATES.map((value) => ({ label: words.states[value], value })),
];

export function PostListScreen({ navigation }: ScreenProps<"PostList">): ReactElement {
  const [state, setState] = useState<PostState>();
  // Coming back from an editor or an alert fetches the list again.
  const query = useInfiniteQuery({ ...managedPostsQuery(state), enabled: useIsFocused() });
  const footer = (
    <Button icon="plus" label={words.newPost} onPress={() => navigation.navigate("PostEditor")} />
  );
  return (
    <Screen title={words.posts} layout="list" footer={footer}>
      <ChipRow label={words.show} choices={FILTERS} value={state} onChange={setState} />
      <CardList
        key={state}
        query={query}
        header={<UnsentPosts />}
        items={itemsOf(query.data)}
        empty={{ icon: "newspaper", title: words.noPosts, hint: words.noPostsHint }}
        renderCard={(post) => <ManagedPostCard post={post} />}
      />
    </Screen>
  );
}
