/** The web version is served by the backend itself. */
export const SERVER_URL: string = window.location.origin;
