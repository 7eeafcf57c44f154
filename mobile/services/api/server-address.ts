// Expo replaces this exact expression at build time.
const configured = process.env.EXPO_PUBLIC_API_URL as string | undefined;

/** The default reaches `npm start` from a simulator on the same machine. */
export const serverAddress = (configured ?? 'http://127.0.0.1:4000').replace(/\/+$/, '');
