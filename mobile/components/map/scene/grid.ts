import { groupBy, longitudeScale, type Point, type Parcel } from '@pestwork/core';
import { lngPerPixel, type Bounds, type Size } from './camera';
import type { Cluster } from './scene';

export const CLUSTER_SIZE = 52;

const SMALLEST_CELL = 64;
const CELLS_IN_VIEW = 36;
const CELLS_ALONG_A_SIDE = 12;
const MIDDLE_OF_KOREA = 36;
const COLUMNS = 2 ** 24;

/** Cells fixed to the ground, so that clusters stay put while the map pans. */
export class Grid {
  private readonly cell: Point;
  private readonly keepClear: number;

  constructor(zoom: number, { width, height }: Size) {
    const wanted = Math.max(
      SMALLEST_CELL,
      Math.sqrt((width * height) / CELLS_IN_VIEW),
      Math.max(width, height) / CELLS_ALONG_A_SIDE,
    );
    const lng = 2 ** (Math.ceil(2 * Math.log2(wanted * lngPerPixel(zoom))) / 2);
    this.cell = { lng, lat: lng * longitudeScale(MIDDLE_OF_KOREA) };
    this.keepClear = ((CLUSTER_SIZE / 2) * lngPerPixel(zoom)) / lng;
  }

  /** Widens the bounds to whole cells, so that a cluster at the edge counts all its members. */
  cover({ south, north, west, east }: Bounds): Bounds {
    const { lat, lng } = this.cell;
    return {
      south: Math.floor(south / lat) * lat,
      north: Math.ceil(north / lat) * lat,
      west: Math.floor(west / lng) * lng,
      east: Math.ceil(east / lng) * lng,
    };
  }

  group(parcels: readonly Parcel[]) {
    const { lat, lng } = this.cell;
    return groupBy(
      parcels,
      (parcel) => Math.floor(parcel.lat / lat) * COLUMNS + Math.floor(parcel.lng / lng),
    );
  }

  /** Sits amid its members, but far enough inside the cell not to overlap a neighbour. */
  cluster(cellKey: number, members: Parcel[]): Cluster {
    const middle = (axis: keyof Point) => {
      const mean = members.reduce((sum, member) => sum + member[axis], 0) / members.length / this.cell[axis];
      const start = Math.floor(mean);
      return Math.min(Math.max(mean, start + this.keepClear), start + 1 - this.keepClear) * this.cell[axis];
    };
    return { key: `cluster ${cellKey}`, lat: middle('lat'), lng: middle('lng'), members };
  }
}
