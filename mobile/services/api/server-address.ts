/** Baked into a phone build. The default reaches `npm start` from a simulator on the same machine. */
export const serverAddress = (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000').replace(/\/+$/, '');
