import { splitLinks } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { outsideLinkProps } from "../device/outsideLink";
import { AppText, type AppTextProps } from "./AppText";
import { styles } from "./LinkedText.styles";

type LinkedTextProps = Pick<AppTextProps, "variant"> & { text: string };

/** Text as it was typed, in which phone numbers and addresses can be tapped. */
export function LinkedText({ text, variant }: LinkedTextProps): ReactElement {
  return (
    <AppText selectable variant={variant}>
      {splitLinks(text).map(({ text: part, href }, index) =>
        href ? (
          <Text key={index} style={styles.link} {...outsideLinkProps(href)}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}
