import { type ReactElement, useCallback, useMemo, useState } from "react";
import { Animated, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReducedMotion } from "../hooks/useReducedMotion";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { createZoom, type Size } from "../utils/zoom";
import { AppText } from "./AppText";
import { Photo, type Pictured } from "./Photo";
import { styles } from "./PhotoViewer.styles";
import { RoundButton } from "./RoundButton";

interface PhotoViewerProps {
  pictures: Pictured[];
  first: number;
  onClose: () => void;
}

const ZOOM_STEP = 1.6;

function fitted({ width, height }: Partial<Size>, stage: Size): Size {
  if (!width || !height) return stage;
  const scale = Math.min(stage.width / width, stage.height / height);
  return { width: width * scale, height: height * scale };
}

/** Photos on the full screen. Zooming and turning the page have buttons as well as gestures. */
export function PhotoViewer({ pictures, first, onClose }: PhotoViewerProps): ReactElement {
  const { media, common } = strings;
  const { top, bottom } = useSafeAreaInsets();
  const [position, setPosition] = useState(first);
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });
  const count = pictures.length;
  const index = position % count;
  const picture = pictures[index]!;
  const turn = useCallback(
    (step: number) => setPosition((at) => (at + step + count) % count),
    [count],
  );
  const size = useMemo(() => fitted(picture, stage), [picture, stage]);
  const zoom = useMemo(() => createZoom(size, stage, turn), [size, stage, turn]);
  const title = media.photoNumber(index + 1, count);

  return (
    <Modal
      statusBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? "none" : "fade"}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <View style={[styles.room, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={[shared.row, styles.bar]}>
          <AppText
            level={2}
            aria-live="polite"
            variant="bandTitle"
            tone="onBrand"
            style={shared.fill}
          >
            {title}
          </AppText>
          <RoundButton icon="times" label={common.close} onPress={onClose} />
        </View>
        <View
          {...zoom.handlers}
          onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
          style={styles.stage}
        >
          <Animated.View style={[styles.photo, { transform: zoom.transform }]}>
            <Photo
              picture={picture}
              width={1920}
              fit="contain"
              style={{ width: size.width, height: size.height }}
            />
          </Animated.View>
        </View>
        {picture.alt ? (
          <ScrollView tabIndex={0} style={styles.caption}>
            <AppText variant="small" tone="onBrand" style={shared.centredText}>
              {picture.alt}
            </AppText>
          </ScrollView>
        ) : null}
        <View style={[shared.row, styles.bar, styles.controls]}>
          {count > 1 && (
            <RoundButton icon="chevron-left" label={media.previousPhoto} onPress={() => turn(-1)} />
          )}
          <RoundButton
            icon="search-minus"
            label={media.zoomOut}
            onPress={() => zoom.by(1 / ZOOM_STEP)}
          />
          <RoundButton icon="search-plus" label={media.zoomIn} onPress={() => zoom.by(ZOOM_STEP)} />
          {count > 1 && (
            <RoundButton icon="chevron-right" label={media.nextPhoto} onPress={() => turn(1)} />
          )}
        </View>
      </View>
    </Modal>
  );
}
