import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { LeaveSheet } from "../components/LeaveSheet";

interface LeaveGuard {
  sheet: ReactElement | null;
  /** Leaves without asking, as after a save. */
  leave: (go: () => void) => void;
}

export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const { dispatch } = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const isFree = useRef(false);
  usePreventRemove(hasChanges, ({ data }) =>
    isFree.current ? dispatch(data.action) : setHeld(data.action),
  );
  return {
    sheet: held && <LeaveSheet onLeave={() => dispatch(held)} onStay={() => setHeld(null)} />,
    leave(go) {
      isFree.current = true;
      go();
    },
  };
}
