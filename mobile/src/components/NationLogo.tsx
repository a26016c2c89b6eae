import { Image } from "expo-image";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { serverAddress } from "../device/serverAddress";
import { useCommunity } from "../hooks/useCommunity";
import { AppText } from "./AppText";
import { styles } from "./NationLogo.styles";

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).map((word) => Array.from(word)[0] ?? "");
  return letters.slice(0, 2).join("");
}

/** The Nation's own logo, or its initials until it has one. */
export function NationLogo(): ReactElement {
  const { name = "", logoKey } = useCommunity() ?? {};
  const source = useMemo(
    () => logoKey && { uri: `${serverAddress()}/media/${logoKey}?width=160` },
    [logoKey],
  );
  return (
    <View aria-hidden style={styles.circle}>
      <AppText variant="fixed" tone="brand" style={styles.initials}>
        {source ? "" : initialsOf(name)}
      </AppText>
      {source && (
        <Image source={source} alt="" contentFit="contain" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
