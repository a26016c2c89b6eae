import { StyleSheet } from "react-native";
import { colours, COLUMN_WIDTH, radii, space, TOUCH_TARGET } from "./tokens";

export const shared = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** The centred, readable column of a wide screen. */
  column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  page: { padding: space.gutter, gap: space.lg },
  /** The margins of one row in a list. */
  inset: { paddingHorizontal: space.gutter, paddingTop: space.md },
  stack: { gap: space.md },
  tightStack: { gap: space.xs },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  centredText: { textAlign: "center" },
  card: {
    padding: space.lg,
    gap: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.06)",
  },
  rule: { height: 1, backgroundColor: colours.hairline },
  input: {
    minHeight: TOUCH_TARGET + space.xs,
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
  invalidInput: { borderColor: colours.emergency, borderWidth: 2 },
});
