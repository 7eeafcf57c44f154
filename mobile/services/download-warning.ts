let warn: (() => Promise<void>) | null = null;

/** Puts a question before each download, until the returned function is called. */
export function warnOfDownloads(ask: () => Promise<void>) {
  warn = ask;
  return () => void (warn = null);
}

/** Resolves once the user has answered that question, if there is one. */
export const beforeDownload = async () => warn?.();
