import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The native map's commands. */
export const mapCommands = { animateCamera: jest.fn(), getCamera: jest.fn() };

function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mapCommands);
  const { onMapReady } = props;
  useEffect(() => onMapReady(), [onMapReady]);
  return <View testID="google-map" {...props} />;
}

function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw: () => undefined }));
  return <View testID={`google-marker-${props.identifier}`} {...props} />;
}

/** Replaces react-native-maps with views that expose their props. */
export const reactNativeMapsMock = {
  __esModule: true,
  default: MapView,
  PROVIDER_GOOGLE: 'google',
  Marker,
  Polygon: (props) => <View testID="google-polygon" {...props} />,
  Polyline: (props) => <View testID="google-polyline" {...props} />,
  Circle: (props) => <View testID="google-circle" {...props} />,
};
