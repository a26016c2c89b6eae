import { zodResolver } from "@hookform/resolvers/zod";
import { HOUR, toMillis } from "@tribal-news/contract";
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
import { formatMoment } from "../../utils/when";
import { alertDraftSchema, blankAlert, hasOwnWords, startedAlert } from "./alertDraft";
import { styles } from "./AlertEditorScreen.styles";
import { AlertFields } from "./AlertFields";
import { AlreadyInEffect } from "./AlreadyInEffect";
import { type StartingText, StartingTexts } from "./StartingTexts";

const words = strings.sending.editor;

export function AlertEditorScreen({ navigation }: ScreenProps<"AlertEditor">): ReactElement {
  const clock = useClock();
  const [defaultValues] = useState(blankAlert);
  const [isDiscarding, setDiscarding] = useState(false);
  const form = useForm({ resolver: zodResolver(alertDraftSchema(clock.zone)), defaultValues });
  const [isStarted, title] = useWatch({ control: form.control, name: ["isStarted", "title"] });
  const sending = useSending(form, {
    draftId: "alert",
    deliver: sendAlert,
    onSent({ id, publishAt }) {
      // An old draft whose reply was lost gets that reply now, which must not pass for a new alert.
      if (publishAt && Date.now() - toMillis(publishAt) > HOUR)
        showToast(words.wentOut(formatMoment(publishAt, clock)), { tone: "problem" });
      else showToast(words.sent);
      navigation.replace("AlertControl", { id });
    },
  });
  const { reviewed, failure } = sending;
  const photoCount = reviewed?.imageKeys?.length ?? 0;

  const start = (text: StartingText): void =>
    form.reset(startedAlert(text), { keepDefaultValues: true });

  function startAgain(): void {
    setDiscarding(false);
    void sending.startAgain();
  }

  function updateInstead(id: string): void {
    if (!hasOwnWords(form.getValues())) startAgain();
    navigation.replace("AlertControl", { id });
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
      <View style={[shared.wrap, styles.status]}>
        <View style={shared.shrink}>
          <Pill tone="caution" label={strings.sending.notSent} />
        </View>
        <Button
          look="text"
          label={words.startAgain}
          onPress={() => (hasOwnWords(form.getValues()) ? setDiscarding(true) : startAgain())}
        />
      </View>
      {!reviewed && <NotSent failure={failure} />}
      <AlreadyInEffect title={title} onOpen={updateInstead} />
      <AlertFields control={form.control} />
      <Notice icon="clock" text={words.howSoon} />
      {reviewed?.alert && (
        <SendSheet isDangerous title={words.confirm} sendLabel={words.send} sending={sending}>
          <AudienceReach groupIds={reviewed.audienceGroupIds} />
          <AlertPreview title={reviewed.title} alert={reviewed.alert} />
          {reviewed.body ? <AppText>{reviewed.body}</AppText> : null}
          {photoCount > 0 && <AppText tone="secondary">{words.photos(photoCount)}</AppText>}
        </SendSheet>
      )}
      {isDiscarding && (
        <ConfirmSheet
          isDangerous
          title={words.startAgainTitle}
          confirmLabel={words.deleteDraft}
          onConfirm={startAgain}
          onClose={() => setDiscarding(false)}
        >
          <AppText>{words.startAgainNote}</AppText>
        </ConfirmSheet>
      )}
    </Screen>
  );
}
