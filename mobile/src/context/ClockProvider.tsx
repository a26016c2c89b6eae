import { useQuery } from "@tanstack/react-query";
import { SECOND, type Zone } from "@tribal-news/contract";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
  useState,
} from "react";
import { AppState } from "react-native";
import { phoneZoneQuery } from "../api/community";
import { useCommunity } from "../hooks/useCommunity";
import type { Clock } from "../utils/when";

const TICK = 30 * SECOND;

// Stands in for the Nation's zone only until the server first answers.
const phoneOffset: Zone = { name: "", untils: [], offsets: [-new Date().getTimezoneOffset()] };

const ClockContext = createContext<Clock>({
  now: Date.now(),
  zone: phoneOffset,
  phoneZone: phoneOffset,
});

export const useClock = (): Clock => useContext(ClockContext);

export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, TICK);
    const appState = AppState.addEventListener("change", tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, []);
  const zone = useCommunity()?.zoneRules ?? phoneOffset;
  const phoneZone = useQuery(phoneZoneQuery).data ?? zone;
  const clock = useMemo(() => ({ now, zone, phoneZone }), [now, zone, phoneZone]);
  return <ClockContext value={clock}>{children}</ClockContext>;
}
