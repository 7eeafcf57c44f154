import { groupByVillage, type Parcel, type Point } from '@pestwork/core';
import { sizes } from '@/theme/tokens';
import { badgeText, collide, textWidth, type Box } from './boxes';
import {
  boundsInView,
  boundsOf,
  cameraFitting,
  contains,
  isCloser,
  latPerPixel,
  offsetOf,
  type Bounds,
  type Camera,
  type Insets,
  type Size,
} from './camera';
import { budget, type VillageForm, type VillageGroup } from './scene';

/** From here on a paddy is about 20 points wide, and can be tapped. */
export const PADDY_ZOOM = 15.5;

const BADGE_MARGIN = 0.1;
const NEIGHBOURS_WIDTH = 20;

export type MappedVillage = Omit<VillageGroup, 'form'>;

const middleOf = (parcels: Parcel[], axis: keyof Point) =>
  parcels.reduce((sum, parcel) => sum + parcel[axis], 0) / parcels.length;

/** The villages of the shown parcels, largest first. */
export function mapVillages(shown: readonly Parcel[], all: readonly Parcel[]): MappedVillage[] {
  const shownById = new Map(shown.map((parcel) => [parcel.id, parcel]));
  return groupByVillage(all)
    .flatMap(({ name, parcels: whole }) => {
      const members = whole.flatMap(({ id }) => shownById.get(id) ?? []);
      if (!name || members.length === 0) return [];
      const middle = { lat: middleOf(members, 'lat'), lng: middleOf(members, 'lng') };
      return { key: `village ${name}`, name, neighbours: 0, members, whole, ...middle };
    })
    .sort((a, b) => b.members.length - a.members.length);
}

function boxOf(village: VillageGroup, camera: Camera, spread = 1): Box {
  const { name, form, neighbours } = village;
  const [width, height] =
    form === 'wide'
      ? [textWidth(name, badgeText.large.fontSize) + 62, 46]
      : [textWidth(name, badgeText.medium.fontSize) + 16 + (neighbours && NEIGHBOURS_WIDTH), 38];
  return { ...offsetOf(village, camera), width: width * spread, height: height * spread };
}

export function isOnVillageBadge(village: VillageGroup, tap: Camera) {
  const { x, y, width } = boxOf(village, tap);
  return Math.abs(x) <= Math.max(width, sizes.target) / 2 && Math.abs(y) <= sizes.target / 2;
}

/** Where a badge may stand, best first: amid a village that shows around it, or else on free ground beside it. */
function spotsFor(village: VillageGroup, ground: Bounds, grounds: Bounds[], camera: Camera) {
  const { north, south } = ground;
  const height = boxOf(village, camera).height * latPerPixel(camera);
  const [amid, above, below] = [(north + south) / 2, north + 0.6 * height, south - 0.6 * height];
  const lats = north - south > height ? [amid, north, south] : [above, amid, below];
  const isOnAnother = (spot: Point) => grounds.some((other) => other !== ground && contains(other, spot));
  return lats.map((lat) => ({ ...village, lat })).filter((spot) => spot.lat === amid || !isOnAnother(spot));
}

/** A village whose badge finds no room beside a larger one's is counted with it. */
function mergeTouching(villages: VillageGroup[], camera: Camera, spread = 1): VillageGroup[] {
  const placed: VillageGroup[] = [];
  const under = (spot: VillageGroup) =>
    placed.find((other) => collide(boxOf(other, camera, spread), boxOf(spot, camera, spread)));
  const grounds = new Map(villages.map((village) => [village, boundsOf(village.members)]));
  for (const [village, ground] of grounds) {
    const spots = spotsFor(village, ground, [...grounds.values()], camera);
    const free = spots.find((spot) => !under(spot));
    const [host] = spots.map(under);
    if (free) placed.push(free);
    else if (host) {
      host.neighbours += village.neighbours + 1;
      host.members = host.members.concat(village.members);
      host.whole = host.whole.concat(village.whole);
    }
  }
  // Counting its neighbours makes a badge wider.
  if (placed.length < villages.length) return mergeTouching(placed, camera, spread);
  return placed.length > budget.villages ? mergeTouching(placed, camera, spread * 1.3) : placed;
}

/** A badge for each village in view that a tap would zoom in on: wide while all have room, or else compact. */
export function placeVillages(villages: MappedVillage[], camera: Camera, size: Size, insets: Insets) {
  const bounds = boundsInView(camera, size, BADGE_MARGIN);
  const far = villages.filter(
    (village) => contains(bounds, village) && isCloser(cameraFitting(village.members, size, insets), camera),
  );
  const inForm = (form: VillageForm) =>
    mergeTouching(
      far.map((village) => ({ ...village, form })),
      camera,
    );
  const wide = inForm('wide');
  return wide.length === far.length ? wide : inForm('compact');
}
