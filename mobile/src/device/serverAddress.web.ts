/** The web app is always served by its own API. */
export const serverAddress = (): string => window.location.origin;
