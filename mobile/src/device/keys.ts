/** Props that let the space bar work a checkbox, switch, radio or tab. Phones do that themselves. */
export const spaceBarProps = (_press: () => void): object => ({});
