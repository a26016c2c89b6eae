import { act } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { PhotoViewer } from "../../src/components/PhotoViewer";
import { mount } from "../media/support";
import { press, screen, startStandIn, waitFor } from "../support/app";

const pictures = ["hall", "river"].map((key) => ({ key, alt: key, width: 300, height: 200 }));
const gesture = (name, steps) =>
  act(async () => fireGestureHandler(getByGestureTestId(name), steps));
const swipeLeft = () =>
  gesture(
    "drag",
    [0, -10, -90, -90].map((translationX) => ({ translationX, translationY: 0 })),
  );
const expectScale = (scale) =>
  waitFor(() =>
    expect(getAnimatedStyle(screen.getByTestId("zoomed")).transform).toContainEqual({ scale }),
  );

test("a pinch zooms, a swipe turns the page only when unzoomed, and the buttons zoom too", async () => {
  await startStandIn();
  await mount(<PhotoViewer pictures={pictures} first={0} onClose={() => {}} />);
  await screen.findByTestId("zoomed");
  await gesture(
    "pinch",
    [1, 1, 20, 20].map((scale) => ({ scale })),
  );
  await expectScale(6);
  await swipeLeft();
  expect(screen.getByText("Photo 1 of 2")).toBeOnTheScreen();

  await gesture(
    "pinch",
    [1, 1, 0.1, 0.1].map((scale) => ({ scale })),
  );
  await expectScale(1);
  await swipeLeft();
  await screen.findByText("Photo 2 of 2");
  await press("Zoom in");
  await expectScale(1.6);
});
