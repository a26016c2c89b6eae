import { render, screen } from "@testing-library/react-native";
import { Modal, Platform, Text, View } from "react-native";
import { ModalLayer } from "../../src/device/ModalLayer";

const layer = (label, inside) => (
  <ModalLayer key={label} label={label} onClose={() => {}}>
    <Text>In {label}</Text>
    {inside}
  </ModalLayer>
);
const modals = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props["aria-label"]);

test("iOS is never asked to present a modal while another is open or closing", () => {
  const onIos = Platform.OS === "ios";
  render(layer("Form"), { wrapper: View });
  expect(modals()).toEqual(["Form"]);
  screen.rerender(layer("Form", layer("Question")));
  expect(modals()).toEqual(onIos ? ["Form"] : ["Form", "Question"]);
  expect(screen.getByText("In Question")).toBeOnTheScreen();
  screen.rerender(layer("Review"));
  expect(modals()).toEqual(onIos ? [] : ["Review"]);
  expect(screen.getByText("In Review")).toBeOnTheScreen();
});
