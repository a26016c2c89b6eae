/** Epoch milliseconds. */
export type Millis = number;
export type Flag = 0 | 1;
export type JsonText = string;

export const toFlag = (value: boolean | undefined): Flag => (value ? 1 : 0);
