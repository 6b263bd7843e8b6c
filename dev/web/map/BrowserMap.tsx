import {pointer} from 'd3-selection';
import {lazy, Suspense} from 'react';
import type {MapViewProps} from '~/types/device';
import {systemText} from '../system-text';
import Pin from './Pin';
import RadiusCircle from './RadiusCircle';
import ScaleBar from './ScaleBar';
import {pointAt} from './projection';
import {useMapView} from './use-map-view';
import './map.css';

// It brings every town of Brazil with it.
const Towns = lazy(() => import('./Towns'));

/** A map with no tiles, so the preview needs no key and no network. */
const BrowserMap = (props: MapViewProps) => {
  const {pins, circle, bottomInset = 0, onPress, onPinPress} = props;
  const {surface, size, view, zoomBy} = useMapView(props);

  return (
    <div className="map" role="group" aria-label={props.accessibilityLabel}>
      <div ref={surface} className="map-surface" data-testid="map">
        {view && (
          <>
            <svg
              aria-hidden
              {...size}
              onClick={event =>
                onPress?.(pointAt(view, pointer(event, event.currentTarget)))
              }>
              <Suspense>
                <Towns view={view} size={size} />
              </Suspense>
              {circle && <RadiusCircle view={view} {...circle} />}
            </svg>
            {pins.map(pin => (
              <Pin
                key={pin.id}
                pin={pin}
                view={view}
                size={size}
                onPress={onPinPress}
              />
            ))}
          </>
        )}
      </div>
      <div className="map-controls" style={{bottom: bottomInset}}>
        <button
          type="button"
          aria-label={systemText().zoomIn}
          data-sign="+"
          onClick={() => zoomBy(2)}
        />
        <button
          type="button"
          aria-label={systemText().zoomOut}
          data-sign="−"
          onClick={() => zoomBy(0.5)}
        />
        {view && <ScaleBar view={view} size={size} />}
      </div>
    </div>
  );
};

export default BrowserMap;
