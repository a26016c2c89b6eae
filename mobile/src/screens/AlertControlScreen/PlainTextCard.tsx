import { alertAsText, type Post } from "@tribal-news/contract";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { useCommunity } from "../../hooks/useCommunity";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";
import { showToast } from "../../utils/toast";

const words = strings.sending.control;

async function copy(text: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) showToast(words.copied);
  else showToast(words.notCopied, { tone: "problem" });
}

export function PlainTextCard({ post }: { post: Post }): ReactElement | null {
  const community = useCommunity();
  if (!community) return null;
  const text = alertAsText(post, community);
  return (
    <View style={shared.card}>
      <AppText level={2} variant="strong">
        {words.asText}
      </AppText>
      {post.audienceGroupIds.length > 0 && (
        <Notice tone="caution" icon="lock" text={words.restrictedText} />
      )}
      <AppText selectable>{text}</AppText>
      <Button look="outlined" icon="copy" label={words.copy} onPress={() => copy(text)} />
    </View>
  );
}
