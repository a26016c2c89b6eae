import type { PropsWithChildren, ReactElement } from "react";
import { Modal, Platform, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { shared } from "../styles/shared";

type TopLayerProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** Covers the whole app, open sheets included. iOS will not present a second modal beside a first. */
export function TopLayer({ label, onClose, children }: TopLayerProps): ReactElement {
  return Platform.OS === "ios" ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View aria-label={label} onAccessibilityEscape={onClose} style={shared.fill}>
        {children}
      </View>
    </FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
