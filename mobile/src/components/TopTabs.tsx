import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { TabView } from "react-native-tab-view";
import { useReducedMotion } from "../hooks/useReducedMotion";
import { shared } from "../styles/shared";
import { styles } from "./TopTabs.styles";
import { TopTabBar } from "./TopTabBar";

interface TopTabsProps {
  label: string;
  tabs: { title: string; content: ReactElement }[];
}

/** Lists side by side, changed by tab or by swipe. */
export function TopTabs({ label, tabs }: TopTabsProps): ReactElement {
  const [index, setIndex] = useState(0);
  const routes = tabs.map(({ title, content }, position) => ({
    key: String(position),
    title,
    content,
    position,
  }));
  const choices = routes.map(({ title, position }) => ({ label: title, value: position }));
  return (
    <TabView
      navigationState={{ index, routes }}
      onIndexChange={setIndex}
      animationEnabled={!useReducedMotion()}
      renderTabBar={() => (
        <TopTabBar label={label} choices={choices} value={index} onChange={setIndex} />
      )}
      // Out of sight is also out of the keyboard's and the screen reader's way.
      renderScene={({ route }) => (
        <View style={route.position === index ? shared.fill : styles.hidden}>{route.content}</View>
      )}
    />
  );
}
