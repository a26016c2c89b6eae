import type { StoredFile } from "@tribal-news/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { shared } from "../styles/shared";
import { hasLargeText } from "../styles/tokens";
import { fileFacts } from "../utils/fileFacts";
import { dotted } from "../utils/text";
import { AppText } from "./AppText";
import { styles } from "./FileSummary.styles";
import { Icon } from "./Icon";

/** A file's name, type and size, read as one item. */
export function FileSummary({ file, note }: { file: StoredFile; note?: string }): ReactElement {
  return (
    <View accessible style={shared.row}>
      {!hasLargeText && (
        <View style={styles.tile}>
          <Icon
            name={file.mime === "application/pdf" ? "file-pdf" : "file-image"}
            size={22}
            tone="caution"
          />
        </View>
      )}
      <View style={shared.fill}>
        <AppText variant="strong">{file.name}</AppText>
        <AppText variant="small" tone="secondary" aria-live="polite">
          {dotted(fileFacts(file), note)}
        </AppText>
      </View>
    </View>
  );
}
