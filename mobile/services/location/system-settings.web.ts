/** A page cannot open the browser's settings, so the prompt says where they are. */
export const openSystemSettings: (() => Promise<void>) | null = null;
