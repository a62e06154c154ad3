import { act, render, screen } from '@testing-library/react-native';

import { ChartNotice } from '../../../src/features/chart/ChartNotice';
import { MapViewContext } from '../../../src/features/map/mapHooks';
import { BASE_TIMEOUT_MS, useBaseView } from '../../../src/features/map/useBaseView';
import { useGps } from '../../../src/store/gpsStore';
import { createRecordingMapView } from '../../support/recordingMapView';

const mockGoogle = { hasKey: true, setCamera: jest.fn() };
jest.mock('../../../src/services/config', () => ({ buildConfig: () => ({ hasGoogleKey: mockGoogle.hasKey }) }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function StandIn({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setCamera: mockGoogle.setCamera }));
    return createElement('View', { testID: 'google', ...props });
  }
  return { __esModule: true, default: StandIn, PROVIDER_GOOGLE: 'google' };
});

function Chart() {
  const base = useBaseView();
  return (
    <>
      {base.element}
      <ChartNotice baseAbsent={base.state === 'absent'} />
    </>
  );
}

function showChart(hasKey) {
  jest.useFakeTimers();
  mockGoogle.hasKey = hasKey;
  useGps.setState({ permission: 'granted' });
  const { mapView } = createRecordingMapView();
  render(
    <MapViewContext value={mapView}>
      <Chart />
    </MapViewContext>,
  );
  return mapView;
}

it('follows the camera when there is a key', () => {
  const mapView = showChart(true);
  act(() => screen.getByTestId('google').props.onMapLoaded());
  act(() => mapView.moveTo({ at: { lat: 42.3, lon: -71 }, zoom: 12, bearingDeg: 30 }));
  act(() => jest.advanceTimersByTime(BASE_TIMEOUT_MS));
  const center = { latitude: expect.closeTo(42.3), longitude: expect.closeTo(-71) };
  expect(mockGoogle.setCamera).toHaveBeenLastCalledWith({ center, zoom: 13, heading: 30, pitch: 0 });
  expect(screen.queryByTestId('chart.noBase')).toBeNull();
});

it('is never mounted without a key', () => {
  showChart(false);
  expect(screen.queryByTestId('google')).toBeNull();
  expect(screen.getByTestId('chart.noBase')).toBeTruthy();
});

it('gives way to the banner when it does not load in time', () => {
  showChart(true);
  act(() => jest.advanceTimersByTime(BASE_TIMEOUT_MS));
  expect(screen.queryByTestId('google')).toBeNull();
  expect(screen.getByTestId('chart.noBase')).toBeTruthy();
});
