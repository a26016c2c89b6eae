// PLACEHOLDER

export const NotificationWarning = (_props: object): null => null;
