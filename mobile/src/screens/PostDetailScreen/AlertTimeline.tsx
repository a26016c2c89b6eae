import type { AlertState } from "@tribal-news/contract";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { LinkedText } from "../../components/LinkedText";
import { useClock } from "../../context/ClockProvider";
import { strings } from "../../i18n/en";
import { shared } from "../../styles/shared";
import { lookOf } from "../../utils/alertLook";
import { stepsOf } from "../../utils/alertWords";
import { capitalised, dotted } from "../../utils/text";
import { formatMoment } from "../../utils/when";
import { styles } from "./AlertTimeline.styles";

// An advisory can gather updates for months, and the notice itself is below them.
const FIRST_SHOWN = 6;
const MORE_SHOWN = 50;

interface AlertTimelineProps {
  alert: AlertState;
  sentAt: string;
}

/** Nothing, until something has happened since the alert was sent. */
export function AlertTimeline({ alert, sentAt }: AlertTimelineProps): ReactElement | null {
  const clock = useClock();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const steps = stepsOf(alert, sentAt);
  if (steps.length === 1) return null;
  return (
    <View style={shared.stack}>
      <AppText level={3} variant="strong">
        {strings.alerts.updates}
      </AppText>
      <View role="list">
        {steps.slice(0, shown).map((step, index) => (
          <View key={step.key} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Icon name={lookOf(step).icon} size={16} tone={lookOf(step).accent} />
              {index < steps.length - 1 && <View style={styles.line} />}
            </View>
            <View style={styles.words}>
              <AppText variant="smallStrong" tone="secondary">
                {dotted(capitalised(formatMoment(step.at, clock)), step.change)}
              </AppText>
              {step.text && <LinkedText text={step.text} />}
            </View>
          </View>
        ))}
      </View>
      {steps.length > shown && (
        <Button
          look="text"
          label={strings.alerts.earlierUpdates}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </View>
  );
}
