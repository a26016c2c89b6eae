import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import { sendAlert } from "../../api/alerts";
import { AlertPreview } from "../../components/AlertPreview";
import { AppText } from "../../components/AppText";
import { AudienceReach } from "../../components/AudienceReach";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { Notice } from "../../components/Notice";
import { Pill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { NotSent, SendSheet } from "../../components/SendSheet";
import { useClock } from "../../context/ClockProvider";
import { useSending } from "../../hooks/useSending";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { shared } from "../../styles/shared";
import { showToast } from "../../utils/toast";
import { alertDraftSchema, blankAlert } from "./alertDraft";
import { AlertFields } from "./AlertFields";
import { type StartingText, StartingTexts } from "./StartingTexts";

const words = strings.sending.editor;

type EditorProps = Pick<ScreenProps<"AlertEditor">, "navigation"> & { onDiscarded: () => void };

function Editor({ navigation, onDiscarded }: EditorProps): ReactElement {
  const { zone } = useClock();
  const [defaultValues] = useState(blankAlert);
  const [isDiscarding, setDiscarding] = useState(false);
  const form = useForm({ resolver: zodResolver(alertDraftSchema(zone)), defaultValues });
  const isStarted = useWatch({ control: form.control, name: "isStarted" });
  const sending = useSending(form, {
    draftId: "alert",
    deliver: sendAlert,
    onSent({ id }) {
      showToast(words.sent);
      navigation.replace("AlertControl", { id });
    },
  });
  const { reviewed, failure } = sending;

  function start({ title, severity, instructions }: StartingText): void {
    const asTyped = { shouldDirty: true };
    form.setValue("title", title, asTyped);
    form.setValue("alert.severity", severity, asTyped);
    form.setValue("alert.instructions", instructions, asTyped);
    form.setValue("isStarted", true, asTyped);
  }

  if (!isStarted) {
    return (
      <Screen key="choose" title={words.title}>
        <StartingTexts onChoose={start} />
      </Screen>
    );
  }
  return (
    <Screen
      key="write"
      title={words.title}
      footer={<Button look="danger" label={strings.sending.review} onPress={sending.review} />}
    >
      <View style={shared.wrap}>
        <View style={shared.fill}>
          <Pill tone="caution" label={strings.sending.notSent} />
        </View>
        <Button look="text" label={words.startAgain} onPress={() => setDiscarding(true)} />
      </View>
      {Boolean(failure) && !reviewed && (
        <>
          <NotSent failure={failure} />
          <Button
            look="outlined"
            label={words.seeAlerts}
            onPress={() => navigation.navigate("AlertList")}
          />
        </>
      )}
      <AlertFields control={form.control} />
      <Notice icon="clock" text={words.howSoon} />
      {reviewed?.alert && (
        <SendSheet isDangerous title={words.confirm} sendLabel={words.send} sending={sending}>
          <AudienceReach groupIds={reviewed.audienceGroupIds} />
          <AlertPreview title={reviewed.title} alert={reviewed.alert} />
        </SendSheet>
      )}
      {isDiscarding && (
        <ConfirmSheet
          isDangerous
          title={words.startAgainTitle}
          confirmLabel={words.deleteDraft}
          onConfirm={() => sending.discard().then(onDiscarded)}
          onClose={() => setDiscarding(false)}
        >
          <AppText>{words.startAgainNote}</AppText>
        </ConfirmSheet>
      )}
    </Screen>
  );
}

export function AlertEditorScreen({ navigation }: ScreenProps<"AlertEditor">): ReactElement {
  const [attempt, setAttempt] = useState(0);
  return (
    <Editor key={attempt} navigation={navigation} onDiscarded={() => setAttempt(attempt + 1)} />
  );
}
