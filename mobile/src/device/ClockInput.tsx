import DateTimePicker from "@react-native-community/datetimepicker";
import moment from "moment";
import { type ReactElement, useCallback, useState } from "react";
import { Platform } from "react-native";
import { AppText } from "../components/AppText";
import { Button } from "../components/Button";
import { Touchable } from "../components/Touchable";
import { useLatestRef } from "../hooks/useLatestRef";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import type { ClockInputProps } from "./ClockInput.types";

const STORED = { date: "YYYY-MM-DD", time: "HH:mm" };
const SHOWN = { date: strings.formats.fullDayWithYear, time: strings.formats.time };
const staysOpen = Platform.OS === "ios";

export function ClockInput({
  mode,
  label,
  value,
  onChange,
  invalid,
  disabled,
}: ClockInputProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  // The picker runs in UTC, where every wall-clock time exists exactly once.
  const chosen = moment.utc(value || moment().startOf("hour").format(STORED[mode]), STORED[mode]);
  const shown = value ? chosen.format(SHOWN[mode]) : strings.common.choose;
  // Android's dialog goes back to `value` whenever a callback changes, so these two never do.
  const latestOnChange = useLatestRef(onChange);
  const close = useCallback(() => setOpen(false), []);
  const choose = useCallback(
    (_event: unknown, date: Date) => {
      setOpen(staysOpen);
      latestOnChange.current(moment.utc(date).format(STORED[mode]));
    },
    [mode, latestOnChange],
  );

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={shown}
        disabled={disabled}
        onPress={() => setOpen(!isOpen)}
        style={[shared.input, invalid && shared.invalidInput]}
      >
        <AppText tone={value ? "text" : "secondary"}>{shown}</AppText>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          display={staysOpen ? "spinner" : "default"}
          timeZoneName="UTC"
          value={chosen.toDate()}
          onDismiss={close}
          onValueChange={choose}
        />
      )}
      {isOpen && staysOpen && (
        <Button
          look="text"
          label={strings.common.done}
          onPress={() => {
            onChange(chosen.format(STORED[mode]));
            close();
          }}
        />
      )}
    </>
  );
}
