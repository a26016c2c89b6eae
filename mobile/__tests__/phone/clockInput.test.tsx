import DatePicker from "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { ClockInput } from "../../src/device/ClockInput";

test("a date being chosen is left alone when the screen behind it redraws", async () => {
  let answer;
  DatePicker.open = jest.fn(() => new Promise((resolve) => (answer ??= resolve)));
  DatePicker.dismiss = async () => true;
  const chosen = [];
  const field = (drawing) => (
    <ClockInput
      mode="date"
      label="Starts"
      value="2027-07-10"
      onChange={(value) => chosen.push([drawing, value])}
    />
  );
  render(field("first"));
  fireEvent.press(screen.getByRole("button", { name: "Starts" }));
  screen.rerender(field("second"));

  const timestamp = Date.UTC(2027, 6, 31);
  if (Platform.OS === "android") {
    // A second `open` would put the dialog back on July 10.
    expect(DatePicker.open).toHaveBeenCalledTimes(1);
    await act(async () => answer({ action: "dateSetAction", timestamp }));
  } else {
    const wheel = screen.UNSAFE_getByProps({ displayIOS: "spinner" });
    fireEvent(wheel, "change", { nativeEvent: { timestamp } });
  }
  expect(chosen).toEqual([["second", "2027-07-31"]]);
});
