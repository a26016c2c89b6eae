import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";
import { Modal, Platform } from "react-native";
import { useReducedMotion } from "../hooks/useReducedMotion";
import { TopLayer } from "./TopLayer";

type ModalLayerProps = PropsWithChildren<{
  label: string;
  onClose: () => void;
  transparent?: boolean;
}>;

/** Longer than iOS takes to fade a modal out. */
const CLOSING_MILLIS = 600;
const layers = { open: 0, lastClosedAt: 0 };

/**
 * iOS drops a modal that opens while another is closing, and is left frozen when two close together.
 * So one that follows or covers another is drawn on the window instead.
 */
const mustAvoidModal = (): boolean =>
  Platform.OS === "ios" && (layers.open > 0 || Date.now() - layers.lastClosedAt < CLOSING_MILLIS);

/** Covers the screen for as long as it is rendered. */
export function ModalLayer({ transparent, ...layer }: ModalLayerProps): ReactElement {
  const [avoidsModal] = useState(mustAvoidModal);
  const animation = useReducedMotion() ? "none" : "fade";
  useEffect(() => {
    layers.open++;
    return () => {
      layers.open--;
      layers.lastClosedAt = Date.now();
    };
  }, []);
  if (avoidsModal) return <TopLayer {...layer} />;
  return (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={layer.label}
      animationType={animation}
      onRequestClose={layer.onClose}
    >
      {layer.children}
    </Modal>
  );
}
