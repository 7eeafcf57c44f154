import type { Parcel } from '@pestwork/core';
import { useMemo, useState } from 'react';
import { hasBackdrop } from './MapRenderer';
import { arrange } from './scene/arrange';
import type { Camera, Insets, Size } from './scene/camera';
import { Geometry } from './scene/geometry';
import { labelBadges } from './scene/labels';
import { mosaic } from './scene/mosaic';
import { byStatus, clusterBadge, paintShapes, villageBadge, type ColourOf } from './scene/paint';
import { mapVillages, PADDY_ZOOM, placeVillages } from './scene/villages';

interface Subject {
  parcels: readonly Parcel[];
  allParcels: readonly Parcel[];
  colourOf: ColourOf | undefined;
  selected: Parcel | undefined;
  camera: Camera;
  size: Size;
  /** As they were when the camera came to rest, so that a sheet opening lays nothing out again. */
  insets: Insets;
}

/** What the renderer draws of the parcels, worked out again only as far as something changed. */
export function useScene({ parcels, allParcels, colourOf, selected, camera, size, insets }: Subject) {
  const [geometry] = useState(() => new Geometry());

  const isZoomedOut = camera.zoom < PADDY_ZOOM;
  const mapped = useMemo(
    () => (isZoomedOut ? mapVillages(parcels, allParcels) : null),
    [isZoomedOut, parcels, allParcels],
  );

  const layOut = colourOf ? mosaic : arrange;
  const scene = useMemo(() => {
    const villages = placeVillages(mapped ?? [], camera, size, insets);
    return layOut(parcels, camera, size, geometry, { villages, hasBackdrop });
  }, [layOut, parcels, mapped, camera, size, insets, geometry]);

  const chosen = useMemo(() => {
    if (!selected) return [];
    const drawn = scene.shapes.filter(({ parcel }) => parcel.id === selected.id);
    return drawn.length > 0 ? drawn : geometry.shapesOf(selected, camera.zoom);
  }, [scene, selected, geometry, camera.zoom]);

  return {
    scene,
    geometry,
    chosen,
    shapes: useMemo(() => paintShapes(scene, chosen, colourOf), [scene, chosen, colourOf]),
    backdrop: useMemo(
      () => ({ parcels: scene.backdrop, colourOf: colourOf ?? byStatus, geometry }),
      [scene, colourOf, geometry],
    ),
    badges: useMemo(
      () => [
        ...labelBadges(scene, camera, size, !colourOf),
        ...scene.clusters.map((cluster) => clusterBadge(cluster, colourOf)),
        ...scene.villages.map((village) => villageBadge(village, colourOf)),
      ],
      [scene, camera, size, colourOf],
    ),
  };
}
