// PLACEHOLDER

export const AlertStrip = (_props: object): null => null;
