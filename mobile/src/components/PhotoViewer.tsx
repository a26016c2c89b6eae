import { type ReactElement, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { ModalLayer } from "../device/ModalLayer";
import { Zoomable } from "../device/Zoomable";
import type { ZoomControl } from "../device/Zoomable.types";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import type { Size } from "../utils/zoom";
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
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [position, setPosition] = useState(first);
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });
  const count = pictures.length;
  const index = position % count;
  const picture = pictures[index]!;
  const turn = (step: number): void => setPosition((at) => (at + step + count) % count);
  const photo = fitted(picture, stage);
  const zoom = useRef<ZoomControl>(null);
  const title = media.photoNumber(index + 1, count);
  useAnnouncement(title);

  return (
    <ModalLayer label={title} onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.room,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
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
        <View onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)} style={shared.fill}>
          <Zoomable key={index} ref={zoom} framing={{ photo, stage }} onSwipe={turn}>
            <Photo
              picture={picture}
              width={1920}
              fit="contain"
              style={{ width: photo.width, height: photo.height }}
            />
          </Zoomable>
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
            onPress={() => zoom.current?.by(1 / ZOOM_STEP)}
          />
          <RoundButton
            icon="search-plus"
            label={media.zoomIn}
            onPress={() => zoom.current?.by(ZOOM_STEP)}
          />
          {count > 1 && (
            <RoundButton icon="chevron-right" label={media.nextPhoto} onPress={() => turn(1)} />
          )}
        </View>
      </View>
    </ModalLayer>
  );
}
