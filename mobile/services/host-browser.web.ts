import type { HostBrowser } from './host-browser';

const isKakaoTalk = navigator.userAgent.includes('KAKAOTALK');
const isPhoneTab = matchMedia('(pointer: coarse) and (display-mode: browser)').matches;
const installsFrom = /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'shareButton' : 'menu';

const leaveKakaoTalk = () =>
  location.assign(`kakaotalk://web/openExternal?url=${encodeURIComponent(location.href)}`);

export const hostBrowser: HostBrowser = isKakaoTalk
  ? { openOwnBrowser: leaveKakaoTalk, installsFrom: null }
  : { openOwnBrowser: null, installsFrom: isPhoneTab ? installsFrom : null };
