import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
  useRoute,
} from "@react-navigation/native";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { LeaveSheet } from "../components/LeaveSheet";
import { askBeforeUnload } from "../device/unload";

interface LeaveGuard {
  sheet: ReactElement | null;
  /** Leaves without asking, as after a save. Someone who left during the save stays where they are. */
  leave: (go: () => void) => void;
}

export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const { dispatch, getState } = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const { key } = useRoute();
  const isFree = useRef(false);
  usePreventRemove(hasChanges, ({ data }) =>
    isFree.current ? dispatch(data.action) : setHeld(data.action),
  );
  useEffect(() => (hasChanges ? askBeforeUnload() : undefined), [hasChanges]);
  return {
    sheet: held && <LeaveSheet onLeave={() => dispatch(held)} onStay={() => setHeld(null)} />,
    leave(go) {
      isFree.current = true;
      if (getState()?.routes.some((route) => route.key === key)) go();
    },
  };
}
