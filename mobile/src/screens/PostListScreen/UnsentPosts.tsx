import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { UNSENT_POSTS_KEY } from "../../api/managedPosts";
import { LinkCard } from "../../components/LinkCard";
import { strings } from "../../i18n/en";
import { unsentPosts } from "../../store/editorDrafts";
import { shared } from "../../styles/shared";

const words = strings.editor;

/** The way back to what was written on this phone, which needs no signal. */
export function UnsentPosts(): ReactElement | null {
  const navigation = useNavigation();
  const { data: drafts = [] } = useQuery({
    queryKey: UNSENT_POSTS_KEY,
    queryFn: unsentPosts,
    enabled: useIsFocused(),
  });
  if (drafts.length === 0) return null;
  return (
    <View style={[shared.column, shared.stack, shared.inset]}>
      {drafts.map(({ editedPost, isUnconfirmed, title = editedPost?.title }) => (
        <LinkCard
          key={editedPost?.id ?? ""}
          title={(title as string | undefined)?.trim() || words.untitled}
          pills={[
            {
              label: editedPost ? words.unsentChanges : words.unsentPost,
              tone: "caution",
              icon: "clock",
            },
          ]}
          detail={isUnconfirmed ? words.mayHaveLanded : words.onThisDevice}
          onPress={() => navigation.navigate("PostEditor", editedPost && { id: editedPost.id })}
        />
      ))}
    </View>
  );
}
