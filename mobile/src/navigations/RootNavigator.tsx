import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, type ReactElement, useState } from "react";
import { hideCoveredScreens } from "../device/coveredScreens";
import { useCommunity } from "../hooks/useCommunity";
import { useReducedMotion } from "../hooks/useReducedMotion";
import { strings } from "../i18n/en";
import { colours } from "../styles/tokens";
import { createLinking, firstScreen } from "./linking";
import { MainTabs } from "./MainTabs";
import { navigator, type StackParams } from "./routes";
import { ScreenGate } from "./ScreenGate";
import { dropAbandonedAction } from "./signInFlow";
import { STACK_SCREENS } from "./stackScreens";

hideCoveredScreens();

const Stack = createNativeStackNavigator<StackParams>();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colours.background },
};

const pageTitle = (screen: string | undefined, nation: string): string =>
  screen && screen !== nation ? `${screen} · ${nation}` : nation;

export function RootNavigator(): ReactElement {
  const [linking] = useState(createLinking);
  const nation = useCommunity()?.name ?? strings.common.appName;
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <NavigationContainer
      ref={navigator}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: (options) => pageTitle(options?.title, nation) }}
      onStateChange={dropAbandonedAction}
    >
      <Stack.Navigator
        initialRouteName={firstScreen()}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        {Object.entries(STACK_SCREENS).map(([name, { needs, component }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParams}
            component={component as ComponentType}
            // Another record is another screen, so no state carries over between them.
            getId={({ params }) => JSON.stringify(params)}
            layout={({ children }) => <ScreenGate needs={needs}>{children}</ScreenGate>}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
