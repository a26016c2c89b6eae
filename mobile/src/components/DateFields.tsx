import type { ReactElement } from "react";
import { View } from "react-native";
import { ClockInput } from "../device/ClockInput";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { styles } from "./DateFields.styles";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { RoundButton } from "./RoundButton";

/** A day and a time as the Nation's clocks show them; either may be empty. See `instantAt`. */
export interface WallTime {
  day: string;
  time: string;
}

function Clear({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return <RoundButton onLight icon="times" label={strings.common.clear(label)} onPress={onPress} />;
}

/** A `YYYY-MM-DD`, or empty. */
export function DayField({
  value,
  onChange,
  disabled,
  ...frame
}: FieldProps<string>): ReactElement {
  const { label, error } = frame;
  return (
    <FieldFrame {...frame}>
      <View style={shared.wrap}>
        <View style={styles.day}>
          <ClockInput
            mode="date"
            invalid={Boolean(error)}
            {...{ label, value, onChange, disabled }}
          />
        </View>
        {value !== "" && !disabled && <Clear label={label} onPress={() => onChange("")} />}
      </View>
    </FieldFrame>
  );
}

export function WallTimeField({
  value,
  onChange,
  disabled,
  ...frame
}: FieldProps<WallTime>): ReactElement {
  const { label, error } = frame;
  const state = { disabled, invalid: Boolean(error) };
  return (
    <FieldFrame {...frame}>
      <View style={shared.wrap}>
        <View style={styles.day}>
          <ClockInput
            {...state}
            mode="date"
            label={strings.common.date(label)}
            value={value.day}
            onChange={(day) => onChange({ ...value, day })}
          />
        </View>
        <View style={styles.time}>
          <ClockInput
            {...state}
            mode="time"
            label={strings.common.time(label)}
            value={value.time}
            onChange={(time) => onChange({ ...value, time })}
          />
        </View>
        {(value.day !== "" || value.time !== "") && !disabled && (
          <Clear label={label} onPress={() => onChange({ day: "", time: "" })} />
        )}
      </View>
    </FieldFrame>
  );
}
