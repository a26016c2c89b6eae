import { isOpenableLink, safeMarkdown } from "@tribal-news/contract";
import { memo, type ReactElement } from "react";
import { Linking, Text } from "react-native";
import Markdown, { type RenderRules } from "react-native-markdown-display";
import { strings } from "../i18n/en";
import { showToast } from "../utils/toast";
import { styles } from "./MarkdownBody.styles";

function open(url: string): void {
  if (isOpenableLink(url))
    Linking.openURL(url).catch(() => showToast(strings.feed.linkFailed, { tone: "problem" }));
}

const RULES: RenderRules = {
  link: ({ key, attributes }, children) => (
    <Text key={key} role="link" style={styles.link} onPress={() => open(attributes.href)}>
      {children}
    </Text>
  ),
};

export const MarkdownBody = memo(function MarkdownBody({ text }: { text: string }): ReactElement {
  return (
    <Markdown markdownit={safeMarkdown()} rules={RULES} style={styles}>
      {text}
    </Markdown>
  );
});
