import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { communityQuery } from "../../api/community";
import { EmptyState } from "../../components/EmptyState";
import { NotLoadedScreen } from "../../components/NotLoadedScreen";
import { Screen } from "../../components/Screen";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { Editor } from "./Editor";
import { usePostToEdit } from "./usePostToEdit";
import { ZoneQuestion } from "./ZoneQuestion";

const words = strings.editor;

export function PostEditorScreen({ route, navigation }: ScreenProps<"PostEditor">): ReactElement {
  const id = route.params?.id;
  const community = useQuery({ ...communityQuery, staleTime: 0 });
  const { post, basis, query } = usePostToEdit(id);
  if (!community.data || (id && !post))
    return (
      <NotLoadedScreen
        title={id ? words.editPost : words.newPost}
        query={community.data ? query : community}
      />
    );
  if (id && post?.alert) {
    const onPress = (): void => navigation.replace("AlertControl", { id });
    return (
      <Screen title={words.editPost}>
        <EmptyState
          icon="exclamation-triangle"
          title={words.alertTitle}
          hint={words.alertHint}
          action={{ label: words.openAlert, onPress }}
        />
      </Screen>
    );
  }
  if (!community.data.timeZoneConfirmed) return <ZoneQuestion community={community.data} />;
  return (
    <Editor
      key={`${id} ${community.data.timeZone}`}
      stored={post}
      basis={basis}
      zone={community.data.zoneRules}
      // The person may have left while a slow save was under way.
      onSaved={() => navigation.isFocused() && navigation.popTo("PostList")}
    />
  );
}
