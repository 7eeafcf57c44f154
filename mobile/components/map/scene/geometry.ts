import { METRES_PER_DEGREE, readOutline, type OutlinePart, type Point, type Parcel } from '@pestwork/core';
import { boundsOf, latPerPixel, lngPerPixel, overlaps, type Bounds } from './camera';
import type { Shape } from './scene';

const DOT_RADIUS = 10;
const DOT_CORNERS = 16;
const LEAST_REACH_METRES = 400;
const MOST_REACH_IN_SIDES = 10;

export interface Outline {
  parts: OutlinePart[];
  bounds: Bounds;
}

/** A one-piece outline is not even read when its point is much further away than the parcel is wide. */
export function reachingInto({ south, north, west, east }: Bounds) {
  return ({ lat, lng, areaM2, polygonWkt }: Parcel) => {
    const metresOutside = Math.max(south - lat, lat - north, west - lng, lng - east) * METRES_PER_DEGREE;
    return (
      metresOutside < LEAST_REACH_METRES ||
      metresOutside ** 2 < MOST_REACH_IN_SIDES ** 2 * areaM2 ||
      polygonWkt?.startsWith('MULTI')
    );
  };
}

function drawDot({ lat, lng }: Point, zoom: number): OutlinePart {
  const north = DOT_RADIUS * latPerPixel({ lat, lng, zoom });
  const east = DOT_RADIUS * lngPerPixel(zoom);
  const ring = Array.from({ length: DOT_CORNERS }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / DOT_CORNERS;
    return { lat: lat + north * Math.cos(angle), lng: lng + east * Math.sin(angle) };
  });
  return [ring];
}

/** Works out each parcel's rings when they are first needed, and hands back the same ones afterwards. */
export class Geometry {
  private readonly outlines = new Map<string, Outline>();
  private readonly dots = new Map<string, OutlinePart>();
  private dotZoom = 0;

  outlineOf(polygonWkt: string): Outline {
    let outline = this.outlines.get(polygonWkt);
    if (!outline) {
      const parts = readOutline(polygonWkt);
      outline = { parts, bounds: boundsOf(parts.flatMap((part) => part[0] ?? [])) };
      this.outlines.set(polygonWkt, outline);
    }
    return outline;
  }

  /** A shape for each part of its outline, if that reaches into the bounds, or else its dot. */
  shapesOf(parcel: Parcel, zoom: number, reaching?: Bounds): Shape[] {
    if (!parcel.polygonWkt) return [this.dotOf(parcel, zoom)];
    const { parts, bounds } = this.outlineOf(parcel.polygonWkt);
    if (reaching && !overlaps(bounds, reaching)) return [];
    return parts.map((rings, part) => ({ key: `${parcel.id} ${part}`, parcel, rings, isDot: false }));
  }

  dotOf(parcel: Parcel, zoom: number): Shape {
    // A phone reports a slightly different zoom after each pan.
    const nearestZoom = Math.round(zoom * 4) / 4;
    if (nearestZoom !== this.dotZoom) this.dots.clear();
    this.dotZoom = nearestZoom;
    const place = `${parcel.lat} ${parcel.lng}`;
    let dot = this.dots.get(place);
    if (!dot) {
      dot = drawDot(parcel, nearestZoom);
      this.dots.set(place, dot);
    }
    return { key: `${parcel.id} dot`, parcel, rings: dot, isDot: true };
  }
}
