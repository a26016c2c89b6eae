import type { ReactElement } from "react";
import { View } from "react-native";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { styles } from "./TransferBar.styles";

interface TransferBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  onCancel: () => void;
}

export function TransferBar({ label, share, onCancel }: TransferBarProps): ReactElement {
  const percent = Math.floor(share * 100);
  return (
    <View style={shared.wrap}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[shared.tightStack, styles.progress]}
      >
        <AppText variant="small" tone="secondary">{`${label} ${percent}%`}</AppText>
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button
        look="text"
        label={strings.common.cancel}
        spokenLabel={strings.media.actionFor(strings.common.cancel, label)}
        onPress={onCancel}
      />
    </View>
  );
}
