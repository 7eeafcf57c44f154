/** A phone cannot ask before the app is closed. */
export function useUnloadQuestion(_enabled: boolean) {}
