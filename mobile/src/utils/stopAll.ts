/** Ends several subscriptions or services, each by the function that it returned. */
export const stopAll = (stops: (() => void)[]): void => stops.forEach((stop) => stop());
