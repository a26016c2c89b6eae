import type { Picture } from "@tribal-news/contract";
import { Image } from "expo-image";
import { type ReactElement, useMemo } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { usePhoto } from "../hooks/usePhoto";
import { strings } from "../i18n/en";
import { AppText } from "./AppText";
import { styles } from "./Photo.styles";

/** A post's picture, or the key of an upload whose shape is not known. */
export type Pictured = Pick<Picture, "key" | "alt"> & Partial<Picture>;

interface PhotoProps {
  picture: Pictured;
  /** How many pixels wide a copy to fetch. 480 is under 50 KB. */
  width: number;
  /** Gives the frame its size. With none, it takes the picture's shape. */
  style?: StyleProp<ViewStyle>;
  fit?: "cover" | "contain";
}

export const shapeOf = ({ width = 3, height = 2 }: Pictured): number => width / height;

export function Photo({ picture, width, style, fit = "cover" }: PhotoProps): ReactElement {
  const { key, alt, placeholder } = picture;
  const { uri, hasFailed } = usePhoto(key, width);
  const shown = uri ?? placeholder;
  const source = useMemo(() => (shown ? { uri: shown } : null), [shown]);
  return (
    <View
      {...(alt ? { role: "img", accessible: true, "aria-label": alt } : { "aria-hidden": true })}
      style={[styles.frame, style ?? { aspectRatio: shapeOf(picture) }]}
    >
      <Image
        source={source}
        alt=""
        accessibilityLabel=""
        contentFit={fit}
        recyclingKey={key}
        // The files are kept by the app itself, which can then remove one that is withdrawn.
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      {hasFailed && width > 160 && (
        <AppText variant="fixed" tone="onBrand" style={styles.note}>
          {strings.media.photoNotLoaded}
        </AppText>
      )}
    </View>
  );
}
