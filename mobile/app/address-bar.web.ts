import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { backClaims, watchBackClaims } from '@/components/common/back-claims';
import type { RootStack } from '@/components/common/routes';
import { addressOf, routeTo, stackOf, trailOf, trailTo, type Place } from './addresses';

/** What an entry of the browser's history holds. It outlives a reload. */
interface Entry {
  /** The presses of Back that stay in the app from here. */
  depth: number;
  trail: Place[];
}

const currentEntry = (): Entry => ({ depth: 0, trail: [], ...(history.state as Entry | null) });

export function openingState() {
  const { trail } = currentEntry();
  return stackOf(trail.length > 0 ? trail : trailTo(location.pathname + location.search));
}

/**
 * Keeps one history entry for each screen and open sheet, so that Back does what it does on Android.
 * React Navigation's `linking` knows nothing of sheets, and cannot hold a form's Back after a reload.
 */
export function followInAddressBar(navigation: NavigationContainerRef<RootStack>) {
  let { depth } = currentEntry();
  let isTravelling = false;
  // Browsers skip over entries that a page adds after Back, until the user touches it again.
  let deepest = Infinity;
  // A link stays in the address bar until its visitor has signed in.
  let signedOutAddress = location.href;

  function write() {
    if (isTravelling) return;
    const state = navigation.isReady() && navigation.getRootState();
    const trail = state ? trailOf(state) : [];
    if (trail.length > 0) signedOutAddress = '/';
    const wanted = Math.min(deepest, Math.max(trail.length - 1, 0) + backClaims().length);

    if (wanted < depth || (wanted > depth && deepest < Infinity)) {
      isTravelling = true;
      return history.go(wanted - depth);
    }
    for (let step = depth; step <= wanted; step += 1) {
      const entry: Entry = { depth: step, trail: trail.slice(0, step + 1) };
      const place = entry.trail.at(-1);
      const address = place ? addressOf(place) : signedOutAddress;
      history[step === depth ? 'replaceState' : 'pushState'](entry, '', address);
    }
    depth = wanted;
  }

  // One tap may close a sheet and open a screen: only where it ends is written.
  let timer: ReturnType<typeof setTimeout>;
  function writeSoon() {
    clearTimeout(timer);
    timer = setTimeout(write);
  }

  function followUser(from: number, { depth: to, trail }: Entry) {
    deepest = Math.max(from, to);
    const claims = backClaims();
    for (const close of claims.slice(0, Math.max(from - to, 0))) close();
    if (!navigation.isReady()) return;
    for (let step = from - claims.length; step > to && navigation.canGoBack(); step -= 1) navigation.goBack();
    for (const { name, params } of trail.slice(from + 1).map(routeTo)) {
      navigation.dispatch(CommonActions.navigate(name, params));
    }
  }

  addEventListener('popstate', () => {
    const entry = currentEntry();
    if (!isTravelling) followUser(depth, entry);
    isTravelling = false;
    depth = entry.depth;
    writeSoon();
  });
  for (const touch of ['click', 'keydown']) addEventListener(touch, () => (deepest = Infinity), true);
  navigation.addListener('ready', writeSoon);
  navigation.addListener('state', writeSoon);
  watchBackClaims(writeSoon);
}
