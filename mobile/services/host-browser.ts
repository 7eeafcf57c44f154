/** What the browser around the app calls for. On a phone there is none. */
export interface HostBrowser {
  /** In a messenger's browser, which keeps its own storage and may drop downloads: leaves for the phone's own. */
  openOwnBrowser: (() => void) | null;
  /** In a phone's browser tab: where its "Add to Home Screen" is. */
  installsFrom: 'shareButton' | 'menu' | null;
}

export const hostBrowser: HostBrowser = { openOwnBrowser: null, installsFrom: null };
