import { longitudeScale, METRES_PER_DEGREE, writeOutline, type Point } from '@pestwork/core';

export const HEADINGS = ['필지번호', '소재지', '면적(㎡)', '위도', '경도'];

export const codeOf = (index: number) => `A-${String(index + 1).padStart(3, '0')}`;

/** Valid rows under HEADINGS, on a grid of paddies. */
export const listRows = (count: number) =>
  Array.from({ length: count }, (_, index): [string, string, number, number, number] => [
    codeOf(index),
    `가온군 새들면 들녘리 ${index + 210}-1`,
    1983.5 + index,
    (35_800 + Math.floor(index / 100)) / 1000,
    (126_880 + (index % 100)) / 1000,
  ]);

/** A ten-cornered field around a point. */
export function polygonAround(lat: number, lng: number) {
  const corners = Array.from({ length: 11 }, (_, index) => {
    const angle = ((index % 10) * Math.PI) / 5;
    const reach = index % 2 ? 0.0003 : 0.0004;
    return `${(lng + reach * Math.cos(angle)).toFixed(6)} ${(lat + reach * Math.sin(angle)).toFixed(6)}`;
  });
  return `POLYGON((${corners.join(', ')}))`;
}

/** A list with its headings, whose positions are polygons. */
export const polygonList = (count: number) => [
  ['필지번호', '소재지', '면적(㎡)', 'geometry'],
  ...listRows(count).map(([code, address, area, lat, lng]) => [code, address, area, polygonAround(lat, lng)]),
];

/** A square field of this area, as WKT. */
export function squareAround({ lat, lng }: Point, areaM2: number) {
  const half = Math.sqrt(areaM2) / 2 / METRES_PER_DEGREE;
  const corners = [0, 1, 2, 3, 0].map((corner) => ({
    lat: lat + (corner < 2 ? -half : half),
    lng: lng + (corner % 3 ? half : -half) / longitudeScale(lat),
  }));
  return writeOutline([[corners]]);
}
