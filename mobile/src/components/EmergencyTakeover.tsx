import { type ReactElement, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useClock } from "../context/ClockProvider";
import { buzz } from "../device/haptics";
import { TopLayer } from "../device/TopLayer";
import { useNewEmergency } from "../hooks/useNewEmergency";
import { strings } from "../i18n/en";
import { navigator } from "../navigations/routes";
import { shared } from "../styles/shared";
import { capitalised } from "../utils/text";
import { formatMoment } from "../utils/when";
import { AlertSummary } from "./AlertSummary";
import { AppText } from "./AppText";
import { styles } from "./EmergencyTakeover.styles";
import { GuardedButton } from "./GuardedButton";
import { LinkedText } from "./LinkedText";

const { alerts } = strings;

/** A new emergency, over whatever is open. The screen beneath keeps what was typed in it. */
export function EmergencyTakeover(): ReactElement | null {
  const { post, dismiss } = useNewEmergency();
  const clock = useClock();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const raise = useEffectEvent(() => {
    if (!post?.alert) return;
    Keyboard.dismiss();
    buzz();
    AccessibilityInfo.announceForAccessibility(
      alerts.announcement(post.title, post.alert.instructions),
    );
  });
  useEffect(() => raise(), [post?.id]);
  if (!post?.alert) return null;

  const update = post.alert.updates.at(-1);
  const open = (): void => {
    dismiss();
    navigator.navigate("PostDetail", { id: post.id });
  };
  return (
    <TopLayer label={alerts.takeover} onClose={dismiss}>
      <View style={[styles.cover, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <ScrollView
          key={post.id}
          tabIndex={0}
          style={shared.fill}
          contentContainerStyle={[shared.column, styles.content, { paddingBottom: bottom }]}
        >
          <View>
            <AlertSummary title={post.title} alert={post.alert} />
            <View style={[shared.page, shared.tightStack]}>
              <AppText variant="smallStrong" tone="secondary">
                {capitalised(
                  (update ? alerts.updated : alerts.sent)(
                    formatMoment(post.alert.updatedAt, clock),
                  ),
                )}
              </AppText>
              {update && <LinkedText text={update.text} />}
            </View>
          </View>
          <View style={shared.page}>
            <GuardedButton label={alerts.open} onPress={open} />
            <GuardedButton look="outlined" label={alerts.dismiss} onPress={dismiss} />
          </View>
        </ScrollView>
      </View>
    </TopLayer>
  );
}
