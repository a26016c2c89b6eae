// Props for a keyboard in the browser. Phones see to all of this themselves.

export const pressKeyProps = (_role: string, _press: () => void): object => ({});

export const arrowKeyProps = (_effect: "moves" | "chooses"): object => ({});

export const describedByProps = (_id: string): object => ({});

export const NEVER_FOCUSED: object = { focusable: false };
