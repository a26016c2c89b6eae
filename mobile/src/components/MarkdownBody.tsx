import { safeMarkdown } from "@tribal-news/contract";
import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";
import Markdown, { type RenderFunction, type RenderRules } from "react-native-markdown-display";
import { outsideLinkProps } from "../device/outsideLink";
import { styles } from "./MarkdownBody.styles";

// Level 3 throughout: the screen and the post's title hold 1 and 2.
const heading: RenderFunction = ({ key, type }, children, _parents, merged) => (
  <View key={key} accessible role="heading" aria-level={3} style={merged[`_VIEW_SAFE_${type}`]}>
    {children}
  </View>
);

const RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  textgroup: ({ key }, children) => (
    <Text key={key} selectable style={styles.textgroup}>
      {children}
    </Text>
  ),
  // `safeMarkdown` has already unwrapped every link that may not open.
  link: ({ key, attributes }, children) => (
    <Text key={key} style={styles.link} {...outsideLinkProps(attributes.href)}>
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
