import { polygon, type Map as LeafletMap, type Polygon } from 'leaflet';
import type { PaintedShape } from './scene/scene';

const styleOf = ({ fill, stroke, strokeWidth }: PaintedShape) => ({
  fillColor: fill,
  fillOpacity: 1,
  color: stroke,
  weight: strokeWidth,
});

const looksAlike = (a: PaintedShape, b: PaintedShape) =>
  a.fill === b.fill && a.stroke === b.stroke && a.strokeWidth === b.strokeWidth;

/** Gives a function that makes the map show these shapes, touching only those that differ from last time. */
export function createShapePainter(map: LeafletMap) {
  let drawn = new Map<string, { shape: PaintedShape; layer: Polygon }>();

  return (shapes: readonly PaintedShape[]) => {
    const leftOver = drawn;
    drawn = new Map();
    for (const shape of shapes) {
      const before = leftOver.get(shape.key);
      leftOver.delete(shape.key);
      const layer =
        before?.layer ?? polygon(shape.rings, { ...styleOf(shape), interactive: false }).addTo(map);
      if (before && before.shape.rings !== shape.rings) layer.setLatLngs(shape.rings);
      if (before && !looksAlike(before.shape, shape)) layer.setStyle(styleOf(shape));
      drawn.set(shape.key, { shape, layer });
    }
    for (const { layer } of leftOver.values()) layer.remove();
  };
}
