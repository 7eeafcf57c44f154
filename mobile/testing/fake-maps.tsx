import { Component } from 'react';

export const animateCamera = jest.fn();
export const [Marker, Polygon, PROVIDER_GOOGLE] = ['Marker', 'Polygon', 'google'];

const Host = 'MapView';

/** Stands in for react-native-maps where a test needs the camera commands too. */
export default class MapView extends Component {
  animateCamera = animateCamera;
  render = () => <Host {...this.props} />;
}
