import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { strings } from "../i18n/en";
import { Icon } from "./Icon";
import { Photo, type Pictured, shapeOf } from "./Photo";
import { styles } from "./PhotoGallery.styles";
import { PhotoViewer } from "./PhotoViewer";
import { Touchable } from "./Touchable";

/** The share of the window's height that the first photo may take, so that the title shows too. */
const MOST_OF_WINDOW = 0.6;

interface PhotoGalleryProps {
  pictures: Pictured[];
  /** Draws only the first photo, across the page, or only the others. */
  part?: "lead" | "rest";
}

/** The first photo large and the rest two to a row. Each opens full screen, with all the others. */
export function PhotoGallery({ pictures, part }: PhotoGalleryProps): ReactElement | null {
  const [opened, setOpened] = useState<number | null>(null);
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;
  const isInFront = useIsFocused();
  if (pictures.length <= (part === "rest" ? 1 : 0)) return null;
  return (
    <View style={styles.grid}>
      {pictures.map((picture, index) => {
        const isLead = index === 0;
        if (part && isLead !== (part === "lead")) return null;
        const isAloneInRow = index % 2 === 1 && index === pictures.length - 1;
        const aspectRatio = isLead ? shapeOf(picture) : isAloneInRow ? 2 : 4 / 3;
        const name = strings.media.photoNumber(index + 1, pictures.length);
        return (
          <Touchable
            key={picture.key}
            label={strings.media.enlarge(name, picture.alt)}
            onPress={() => setOpened(index)}
            style={[part !== "lead" && styles.tile, isLead ? styles.lead : styles.half]}
          >
            <Photo
              picture={picture}
              width={isLead || isAloneInRow ? 960 : 480}
              // The first is often a poster, with words out to its edges.
              fit={isLead ? "contain" : "cover"}
              style={{ width: "100%", alignSelf: "center", aspectRatio, maxHeight }}
            />
            {isLead && (
              <View style={styles.corner}>
                <Icon name="expand" size={13} tone="onBrand" />
              </View>
            )}
          </Touchable>
        );
      })}
      {opened !== null && isInFront && (
        <PhotoViewer pictures={pictures} first={opened} onClose={() => setOpened(null)} />
      )}
    </View>
  );
}
