import { divIcon, marker, type Map as LeafletMap } from 'leaflet';
import { memo, useLayoutEffect, useRef } from 'react';
import { MapBadge } from './MapBadge';
import type { RendererProps } from './renderer';
import type { Badge } from './scene/scene';

type Props = Pick<RendererProps, 'onTap'> & { map: LeafletMap; badge: Badge };

const FLOOR_HEIGHT = 10_000;
const floorOf = { label: 0, cluster: 1, village: 2, own: 3, teammates: 4, pin: 5 };

/**
 * React fills the marker, so a name or code is never read as HTML. Leaflet moves the content out of its
 * wrapper; a portal would attach all of React's listeners to each marker.
 */
export const LeafletBadge = memo(
  function LeafletBadge({ map, badge: { lat, lng, look, above }, onTap }: Props) {
    const content = useRef<HTMLDivElement>(null);

    useLayoutEffect(() => {
      const icon = divIcon({ html: content.current ?? '', className: 'map-badge', iconSize: [0, 0] });
      const placed = marker(
        { lat, lng },
        { icon, keyboard: false, zIndexOffset: floorOf[look.kind] * FLOOR_HEIGHT },
      )
        .on('click', () => onTap({ lat, lng }))
        .addTo(map);
      return () => void placed.remove();
    }, [map, lat, lng, look.kind, onTap]);

    return (
      <div hidden>
        <div
          ref={content}
          style={{
            position: 'absolute',
            width: 'max-content',
            translate: above ? '-50% -100%' : '-50% -50%',
          }}
        >
          <MapBadge look={look} />
        </div>
      </div>
    );
  },
  (before, after) =>
    before.map === after.map &&
    before.onTap === after.onTap &&
    JSON.stringify(before.badge) === JSON.stringify(after.badge),
);
