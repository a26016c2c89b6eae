import { useMutation } from "@tanstack/react-query";
import { personNameSchema } from "@tribal-news/contract";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { messageOf } from "../../api/failure";
import { uploadFile } from "../../api/media";
import { AppText } from "../../components/AppText";
import { BottomSheet } from "../../components/BottomSheet";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { FieldFrame } from "../../components/FieldFrame";
import { TextField } from "../../components/TextField";
import { withImageOf } from "../../device/signatureImage";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";
import { colours } from "../../styles/tokens";
import { styles } from "./SignaturePad.styles";
import { isSignature, type Stroke, toPath } from "./strokes";

const words = strings.forms.pad;

interface SignaturePadProps {
  onSigned: (signatureKey: string) => void;
  onClose: () => void;
}

export function SignaturePad({ onSigned, onClose }: SignaturePadProps): ReactElement {
  const paper = useRef<View>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  /** Null while drawing. */
  const [name, setName] = useState<string | null>(null);
  const [size, setSize] = useState({ width: Infinity, height: Infinity });
  // It stays up while the person draws: removing it would move the paper under their finger.
  const [problem, setProblem] = useState<string>();
  const upload = useMutation({
    mutationFn: async (view: View) => (await withImageOf(view, "signature.png", uploadFile)).key,
  });

  const pen = useMemo(() => {
    // A finger that strays off the paper keeps its stroke, along the edge.
    const onPaper = ({ x, y }: Stroke[number]): Stroke[number] => ({
      x: Math.max(0, Math.min(x, size.width)),
      y: Math.max(0, Math.min(y, size.height)),
    });
    return Gesture.Pan()
      .withTestId("pen")
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((touch) => setStrokes((all) => [...all, [onPaper(touch)]]))
      .onUpdate((touch) =>
        setStrokes((all) => [...all.slice(0, -1), [...(all.at(-1) ?? []), onPaper(touch)]]),
      );
  }, [size]);

  const error = upload.error ? messageOf(upload.error) : problem;

  function start(typed: string | null): void {
    setStrokes([]);
    setName(typed);
    setProblem(undefined);
    upload.reset();
  }

  function accept(): void {
    const drawingProblem = isSignature(strokes) ? undefined : words.blank;
    const found =
      name === null ? drawingProblem : personNameSchema.safeParse(name).error?.issues[0]?.message;
    setProblem(found);
    // Given to `mutate`, the callback is dropped if the pad is closed before the upload ends.
    if (!found && paper.current && !upload.isPending)
      upload.mutate(paper.current, { onSuccess: onSigned });
  }

  const footer = (
    <ButtonRow>
      <Button
        look="outlined"
        label={words.clear}
        onPress={() => start(name === null ? null : "")}
      />
      <Button label={words.accept} busy={upload.isPending} onPress={accept} />
    </ButtonRow>
  );

  return (
    <BottomSheet
      title={words.title}
      onClose={onClose}
      footer={footer}
      root={GestureHandlerRootView}
    >
      {name === null ? (
        <FieldFrame hint={words.drawHint} error={error}>
          <GestureDetector gesture={pen}>
            <View accessible role="img" aria-label={words.area} style={styles.frame}>
              <View
                ref={paper}
                collapsable={false}
                style={styles.paper}
                onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
              >
                <Svg width="100%" height="100%" pointerEvents="none">
                  <Path
                    d={toPath(strokes)}
                    fill="none"
                    stroke={colours.text}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                  />
                </Svg>
              </View>
            </View>
          </GestureDetector>
        </FieldFrame>
      ) : (
        <>
          <TextField
            label={words.name}
            autoFocus
            autoComplete="name"
            onSubmitEditing={accept}
            value={name}
            onChange={setName}
            error={error}
          />
          <View aria-hidden style={styles.frame}>
            <View ref={paper} collapsable={false} style={styles.typed}>
              <AppText variant="title" style={shared.centredText}>
                {name}
              </AppText>
            </View>
          </View>
        </>
      )}
      <Button
        look="text"
        label={name === null ? words.typeInstead : words.drawInstead}
        onPress={() => start(name === null ? "" : null)}
      />
    </BottomSheet>
  );
}
