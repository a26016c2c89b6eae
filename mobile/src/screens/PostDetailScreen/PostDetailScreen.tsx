import { useQuery } from "@tanstack/react-query";
import { type ReactElement } from "react";
import { cachedPosts } from "../../api/cachedPosts";
import { hasStatus } from "../../api/failure";
import { postQuery } from "../../api/posts";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { EmptyState } from "../../components/EmptyState";
import { LikeButton } from "../../components/LikeButton";
import { NotLoadedScreen } from "../../components/NotLoadedScreen";
import { PostView } from "../../components/PostView";
import { RoundButton } from "../../components/RoundButton";
import { Screen } from "../../components/Screen";
import { shareText } from "../../device/sharing";
import { useCommunity } from "../../hooks/useCommunity";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { withAccount } from "../../navigations/signInFlow";
import { useUser } from "../../store/session";
import { addToCalendar } from "../../utils/addToCalendar";
import { kindOf } from "../../utils/postWords";
import { toastFailure } from "../../utils/toast";
import { AlertDetail } from "./AlertDetail";

const { feed, common } = strings;

export function PostDetailScreen({ route, navigation }: ScreenProps<"PostDetail">): ReactElement {
  const { id } = route.params;
  const query = useQuery({ ...postQuery(id), staleTime: 0 });
  const isGone = hasStatus(query.error, 404);
  // Lists hold whole posts, so one that was never opened still shows at once and offline.
  const { post, checkedAt } = cachedPosts().get(id) ?? { post: query.data, checkedAt: 0 };
  const user = useUser();
  const publicUrl = useCommunity()?.publicUrl;

  if (isGone) {
    const signIn = user ? undefined : { label: common.signIn, onPress: () => withAccount() };
    return (
      <Screen title={feed.post}>
        <EmptyState
          icon="eye-slash"
          title={feed.gone}
          hint={user ? feed.goneHint : feed.goneHintForGuest}
          action={signIn}
        />
      </Screen>
    );
  }
  if (!post) return <NotLoadedScreen title={feed.post} query={query} />;
  if (post.alert)
    return <AlertDetail post={post} checkedAt={Math.max(checkedAt, query.dataUpdatedAt)} />;

  const { formId, title } = post;
  const share = (): void =>
    void shareText({ title, url: `${publicUrl}/public/posts/${id}` }).catch(toastFailure);
  return (
    <Screen
      layout="bleed"
      title={kindOf(post)}
      actions={
        post.audienceGroupIds.length === 0 &&
        publicUrl && <RoundButton icon="share-alt" label={feed.shareLink} onPress={share} />
      }
      footer={
        <ButtonRow>
          <LikeButton post={post} look="button" />
          {post.eventStart && !post.cancelled && (
            <Button
              icon="calendar-plus"
              label={feed.addToCalendar}
              onPress={() => addToCalendar(post)}
            />
          )}
          {formId && (
            <Button
              icon="clipboard-list"
              label={feed.openForm}
              onPress={() => withAccount(() => navigation.navigate("FormFill", { id: formId }))}
            />
          )}
        </ButtonRow>
      }
    >
      <PostView post={post} />
    </Screen>
  );
}
