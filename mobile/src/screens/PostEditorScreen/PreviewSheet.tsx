import { useQueries, useQuery } from "@tanstack/react-query";
import { type Post, toIso } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { fileQuery } from "../../api/media";
import { BottomSheet } from "../../components/BottomSheet";
import { PostView } from "../../components/PostView";
import { useClock } from "../../context/ClockProvider";
import { useAudienceNames } from "../../hooks/useAudienceNames";
import { strings } from "../../i18n/en";
import { type PostValues, readValues } from "./postValues";
import { styles } from "./PreviewSheet.styles";

interface PreviewSheetProps {
  values: PostValues;
  stored?: Post;
  onClose: () => void;
}

export function PreviewSheet({ values, stored, onClose }: PreviewSheetProps): ReactElement {
  const { zone, now } = useClock();
  const { input } = readValues(values, zone);
  const { documentKey, photos } = values;
  const document = useQuery({ ...fileQuery(documentKey ?? ""), enabled: documentKey !== null });
  const files = useQueries({ queries: photos.map(({ key }) => fileQuery(key)) });
  const post: Post = {
    ...input,
    id: stored?.id ?? "",
    images: photos.map((photo, index) => ({
      ...photo,
      width: files[index]?.data?.width ?? 3,
      height: files[index]?.data?.height ?? 2,
      placeholder: "",
    })),
    audienceNames: useAudienceNames(input.audienceGroupIds),
    publishAt: input.publishAt ?? toIso(now),
    document: document.data ?? null,
    previousEventStart: stored?.previousEventStart ?? null,
    documentMime: null,
    editedAt: null,
    authorId: null,
    alert: null,
  };
  return (
    <BottomSheet title={strings.editor.preview} onClose={onClose}>
      <View style={styles.bleed}>
        <PostView post={post} />
      </View>
    </BottomSheet>
  );
}
