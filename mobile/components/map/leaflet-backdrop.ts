import type { Parcel, Point } from '@pestwork/core';
import { GridLayer, type Coords, type Map as LeafletMap } from 'leaflet';
import type { Backdrop } from './renderer';
import { MAX_ZOOM, metresPerPixel, type Bounds } from './scene/camera';
import { reachingInto } from './scene/geometry';
import { fillOf } from './scene/paint';

const TILE = 256;
// Tiles are stretched between whole zooms, and phones have dense screens.
const DENSITY = 2;
/** In points. An outline smaller than a speck is drawn as one, and one that has room also gets its edge. */
const SIDE = { speck: 1.5, edged: 12, largestSpeck: 12 };

interface Tile {
  canvas: HTMLCanvasElement;
  bounds: Bounds;
  zoom: number;
  drawn: readonly Parcel[];
}

function drawTile({ canvas, bounds, zoom, drawn }: Tile, { colourOf, geometry }: Backdrop) {
  // Setting the size also clears it.
  canvas.width = canvas.height = drawn.length > 0 ? TILE * DENSITY : 0;
  const pen = drawn.length > 0 && canvas.getContext('2d');
  if (!pen) return;
  pen.scale(DENSITY, DENSITY);

  const { south, north, west, east } = bounds;
  const x = ({ lng }: Point) => ((lng - west) / (east - west)) * TILE;
  const y = ({ lat }: Point) => ((north - lat) / (north - south)) * TILE;
  const metres = metresPerPixel({ lat: south, lng: west, zoom });

  for (const parcel of drawn) {
    const colour = colourOf(parcel);
    const side = Math.sqrt(parcel.areaM2) / metres;
    // Small outlines have no edge to carry their colour, and lose some of it to the gaps between them.
    pen.fillStyle = fillOf(colour, side < SIDE.edged);
    if (!parcel.polygonWkt || side < SIDE.speck) {
      const speck = Math.min(Math.max(side, SIDE.speck), SIDE.largestSpeck);
      pen.fillRect(x(parcel) - speck / 2, y(parcel) - speck / 2, speck, speck);
      continue;
    }
    pen.beginPath();
    for (const ring of geometry.outlineOf(parcel.polygonWkt).parts.flat()) {
      ring.forEach((corner, at) =>
        at === 0 ? pen.moveTo(x(corner), y(corner)) : pen.lineTo(x(corner), y(corner)),
      );
    }
    pen.fill('evenodd');
    if (side < SIDE.edged) continue;
    pen.strokeStyle = colour;
    pen.stroke();
  }
}

/**
 * Gives a function that shows any number of parcels as canvas tiles, which costs far less than a layer for each.
 * Only the tiles whose parcels differ from last time are drawn again.
 */
export function createBackdropPainter(map: LeafletMap) {
  const tiles = new Map<HTMLElement, Tile>();
  let shown: Backdrop;

  function update(tile: Tile, isRecoloured = false) {
    const parcels = shown.parcels.filter(reachingInto(tile.bounds));
    const isSame =
      parcels.length === tile.drawn.length && parcels.every((each, at) => each === tile.drawn[at]);
    tile.drawn = parcels;
    if (isRecoloured || !isSame) drawTile(tile, shown);
  }

  class ParcelTiles extends GridLayer {
    override createTile({ x, y, z }: Coords) {
      const { lat: north, lng: west } = map.unproject([x * TILE, y * TILE], z);
      const { lat: south, lng: east } = map.unproject([(x + 1) * TILE, (y + 1) * TILE], z);
      const canvas = document.createElement('canvas');
      const tile = { canvas, bounds: { south, north, west, east }, zoom: z, drawn: [] };
      tiles.set(canvas, tile);
      update(tile);
      return canvas;
    }
  }
  const layer = new ParcelTiles({ className: 'map-backdrop', zIndex: 2, maxZoom: MAX_ZOOM, keepBuffer: 1 });
  layer.on('tileunload', ({ tile }) => tiles.delete(tile));

  return (backdrop: Backdrop) => {
    const isRecoloured = tiles.size > 0 && backdrop.colourOf !== shown.colourOf;
    shown = backdrop;
    if (backdrop.parcels.length === 0) return void layer.remove();
    for (const tile of tiles.values()) update(tile, isRecoloured);
    layer.addTo(map);
  };
}
