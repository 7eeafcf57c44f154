/** The server serves the browser app itself. */
export const serverAddress = window.location.origin;
