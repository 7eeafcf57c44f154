const claims: (() => void)[] = [];
const watchers = new Set<() => void>();

function announce() {
  for (const watcher of watchers) watcher();
}

/** What the browser's Back closes before it leaves a screen, the newest first. */
export const backClaims = () => [...claims];

export function claimBack(onBack: () => void) {
  claims.unshift(onBack);
  announce();
  return () => {
    claims.splice(claims.indexOf(onBack), 1);
    announce();
  };
}

export function watchBackClaims(onChange: () => void) {
  watchers.add(onChange);
  return () => void watchers.delete(onChange);
}
