import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMap, { PROVIDER_GOOGLE, type Camera } from 'react-native-maps';

import { fromWorld } from '../../lib/geo/mercator';
import type { View } from '../../map/view';
import { useMapView } from './mapHooks';

/** Google's tiles are 256 dp wide and ours 512, so its zoom is one more. */
const googleCamera = (view: View): Camera => {
  const { lat, lon } = fromWorld(view);
  return { center: { latitude: lat, longitude: lon }, zoom: view.zoom + 1, heading: view.bearingDeg, pitch: 0 };
};

export function GoogleBase({ onLoaded }: { onLoaded: () => void }): ReactElement {
  const mapView = useMapView();
  const google = useRef<GoogleMap>(null);
  useEffect(
    () => mapView.listen({ onRegionChange: (view) => google.current?.setCamera(googleCamera(view)) }),
    [mapView],
  );
  return (
    <GoogleMap
      ref={google}
      provider={PROVIDER_GOOGLE}
      initialCamera={googleCamera(mapView.view())}
      onMapLoaded={onLoaded}
      pointerEvents="none"
      showsCompass={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
