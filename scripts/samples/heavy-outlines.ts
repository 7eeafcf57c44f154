import { roundDegrees } from '@pestwork/core';
import { PLAIN, type SampleParcel } from './paddies';

const CORNERS = 400;
const RADIUS_DEGREES = 0.001;

/** Parcels that all have one outline of 400 corners: little in a workbook, and 9 KB each once stored. */
export function heavyOutlines(count: number): SampleParcel[] {
  const ring = Array.from({ length: CORNERS + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % CORNERS)) / CORNERS;
    const place = [
      PLAIN.lng + RADIUS_DEGREES * Math.cos(angle),
      PLAIN.lat + RADIUS_DEGREES * Math.sin(angle),
    ];
    return place.map(roundDegrees).join(' ');
  });
  const polygonWkt = `POLYGON((${ring.join()}))`;
  return Array.from({ length: count }, (_, index) => ({
    code: `H-${index}`,
    address: null,
    areaM2: 31_500,
    ...PLAIN,
    polygonWkt,
  }));
}
