import { faces } from "../device/typefaces";
import { colours, radii, space, typography } from "../styles/tokens";
import { styles as linked } from "./LinkedText.styles";

const code = { ...faces.code, backgroundColor: colours.background, borderColor: colours.hairline };
const above = { marginTop: space.md, marginBottom: space.xs };
const minorHeading = { ...typography.strong, ...above };

// Plain objects, since the library merges them with its own.
export const styles = {
  body: { ...typography.body, color: colours.text },
  heading1: { ...typography.heading, ...above },
  heading2: { ...typography.subheading, ...above },
  heading3: minorHeading,
  heading4: minorHeading,
  heading5: minorHeading,
  heading6: minorHeading,
  paragraph: { marginTop: 0, marginBottom: space.md },
  textgroup: { flexShrink: 1 },
  strong: { fontWeight: "normal", ...faces.bold },
  em: { fontStyle: "normal", ...faces.italic },
  link: linked.link,
  bullet_list: { marginBottom: space.md },
  ordered_list: { marginBottom: space.md },
  blockquote: {
    marginLeft: 0,
    marginBottom: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.md,
    borderColor: colours.brand,
    backgroundColor: colours.background,
  },
  code_inline: { ...code, padding: 0 },
  fence: { ...code, marginBottom: space.md, borderRadius: radii.control },
  hr: { marginVertical: space.md, backgroundColor: colours.hairline },
  table: { marginBottom: space.md, borderColor: colours.hairline },
  th: faces.bold,
  tr: { borderColor: colours.hairline },
} as const;
