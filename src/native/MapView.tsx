import {useStore} from '@nanostores/react';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import GoogleMap, {Circle, Marker, PROVIDER_GOOGLE} from 'react-native-maps';
import {toArea, toCamera, toLatLng, toPoint} from '~/native/map-region';
import {MAP_STYLES} from '~/native/map-styles';
import type {MapViewProps} from '~/types/device';
import {$dark, usePalette} from '~/utils/palette';
import {useDebounced} from '~/utils/use-debounced';

const LOAD_TIMEOUT_MS = 20_000;
const USUAL_SIDE = 320;
const CIRCLE_FILL_ALPHA = '1A';

const MapView = ({
  camera,
  pins,
  circle,
  bottomInset = 0,
  accessibilityLabel,
  onPinPress,
  onPress,
  onAreaChange,
  onFailure,
}: MapViewProps) => {
  const scheme = useStore($dark) ? 'dark' : 'light';
  const {accent} = usePalette();
  const map = useRef<GoogleMap>(null);
  const [firstCamera] = useState(() => toCamera(camera, USUAL_SIDE));
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const [ready, setReady] = useState(false);
  const [loaded, setLoaded] = useState(false);

  const moveTo = useEffectEvent((target: MapViewProps['camera']) =>
    map.current?.animateCamera(
      toCamera(target, Math.min(width, height - bottomInset)),
    ),
  );
  const canMove = ready && height > 0;
  useEffect(() => {
    if (canMove) {
      moveTo(camera);
    }
  }, [camera, canMove]);

  // A new inset changes the area in view, but only on Android does the library move the camera and say so.
  const reportArea = useEffectEvent(() =>
    map.current?.getMapBoundaries().then(
      ({northEast, southWest}) =>
        onAreaChange?.({
          north: northEast.latitude,
          east: northEast.longitude,
          south: southWest.latitude,
          west: southWest.longitude,
        }),
      () => {},
    ),
  );
  const settledInset = useDebounced(bottomInset);
  useEffect(() => {
    if (loaded) {
      reportArea();
    }
  }, [settledInset, loaded]);

  // Google reports no error for a refused key or a dead network: tiles just never come.
  const giveUp = useEffectEvent(() => onFailure?.());
  useEffect(() => {
    if (loaded) {
      return;
    }
    const timer = setTimeout(() => giveUp(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loaded]);

  return (
    <View
      className="flex-1"
      onLayout={({nativeEvent: {layout}}) => setSize(layout)}>
      <GoogleMap
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        initialCamera={firstCamera}
        customMapStyle={MAP_STYLES[scheme]}
        mapPadding={{top: 0, right: 0, bottom: bottomInset, left: 0}}
        paddingAdjustmentBehavior="never"
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        showsIndoors={false}
        toolbarEnabled={false}
        onMapReady={() => setReady(true)}
        onMapLoaded={() => setLoaded(true)}
        onRegionChangeComplete={region => onAreaChange?.(toArea(region))}
        onPoiClick={({nativeEvent}) =>
          onPress?.(toPoint(nativeEvent.coordinate))
        }
        onPress={({nativeEvent}) => {
          // Android reports a press on a pin to the map as well.
          if (nativeEvent.action !== 'marker-press') {
            onPress?.(toPoint(nativeEvent.coordinate));
          }
        }}>
        {circle && (
          <Circle
            center={toLatLng(circle.center)}
            radius={circle.radiusKm * 1000}
            strokeWidth={2}
            strokeColor={accent}
            fillColor={accent + CIRCLE_FILL_ALPHA}
          />
        )}
        {pins.map(pin => (
          <Marker
            key={pin.id}
            identifier={pin.id}
            coordinate={toLatLng(pin)}
            title={pin.title}
            pinColor={pin.color}
            onPress={() => onPinPress?.(pin.id)}
          />
        ))}
      </GoogleMap>
    </View>
  );
};

export default MapView;
