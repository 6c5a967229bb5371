import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image } from 'react-native';
import MapView from '../../../app/device/MapView.js';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const NativeMapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  };
  const Marker = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ redraw: mockRedraw }));
    return <View {...props} />;
  };
  return { __esModule: true, default: NativeMapView, Marker };
});

const PIN = { id: '1', lat: 41.9, lng: -87.6, label: 'Sony PVM' };
const REGION = { latitude: 41.9, longitude: -87.6, latitudeDelta: 1, longitudeDelta: 1 };

function buildMap(props) {
  return (
    <MapView
      initialRegion={REGION}
      onRegionChangeComplete={() => {}}
      pins={[PIN]}
      renderPin={(_pin, { redrawMarker }) => <Image testID="photo" onLoad={redrawMarker} />}
      {...props}
    />
  );
}

test('pressing a marker reports its pin', () => {
  const onPinPress = jest.fn();
  render(buildMap({ onPinPress }));
  fireEvent.press(screen.getByLabelText('Sony PVM'));
  expect(onPinPress).toHaveBeenCalledWith(PIN);
});

test('a marker is redrawn once its photo has loaded', () => {
  render(buildMap());
  mockRedraw.mockClear();
  fireEvent(screen.getByTestId('photo'), 'load');
  expect(mockRedraw).toHaveBeenCalledTimes(1);
});

test('a change of theme keeps the region', () => {
  const movedRegion = { ...REGION, latitude: 30 };
  render(buildMap());
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', movedRegion);
  screen.rerender(buildMap({ isDark: true }));
  expect(screen.getByTestId('map')).toHaveProp('initialRegion', movedRegion);
});

describe('when the map becomes ready', () => {
  const targetRegion = { ...REGION, latitude: 30 };

  beforeEach(() => {
    const ref = createRef();
    render(buildMap({ ref }));
    ref.current.animateToRegion(targetRegion);
    mockAnimateToRegion.mockClear();
  });

  test('an unfinished animation is repeated', () => {
    fireEvent(screen.getByTestId('map'), 'mapReady');
    expect(mockAnimateToRegion).toHaveBeenCalledWith(targetRegion);
  });

  test('a finished animation is not repeated', () => {
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', targetRegion);
    fireEvent(screen.getByTestId('map'), 'mapReady');
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });
});
