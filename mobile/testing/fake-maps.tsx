import { Component, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

export const animateCamera = jest.fn();
export const [Marker, PROVIDER_GOOGLE] = ['Marker', 'google'];

const [MapHost, PolygonHost] = ['MapView', 'Polygon'];
const polygons = new Set();

/** What Google's map is drawing, which is not always what the props say. */
export const nativeMap = {
  drawn: () => [...polygons].map(({ drawn }) => drawn),

  /** When a hidden tab comes back, Android adds each polygon again from the options that it was made with. */
  reattach() {
    if (Platform.OS === 'android') for (const polygon of polygons) polygon.drawn = polygon.first;
  },
};

export function Polygon(props) {
  const [polygon] = useState({ first: props, drawn: props });
  useLayoutEffect(() => {
    polygons.add(polygon);
    return () => polygons.delete(polygon);
  }, [polygon]);
  useLayoutEffect(() => void (polygon.drawn = props), [polygon, props]);
  return <PolygonHost {...props} />;
}

/** Stands in for react-native-maps. Its views are host elements of the same names, whose props a test can fire. */
export default class MapView extends Component {
  animateCamera = animateCamera;
  render = () => <MapHost {...this.props} />;
}
