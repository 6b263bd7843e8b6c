import {select} from 'd3-selection';
import {
  zoom,
  zoomTransform,
  type D3ZoomEvent,
  type ZoomTransform,
} from 'd3-zoom';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {MapViewProps} from '~/types/device';
import {areaOf, viewOf, type Size} from './projection';

type ZoomEvent = D3ZoomEvent<HTMLDivElement, unknown>;

// In pixels for each degree: from all of Brazil down to a street.
const SCALE_LIMITS: [number, number] = [6, 200_000];

/** Follows the camera, and between its moves the user's drag, wheel and pinch. */
export const useMapView = ({
  camera,
  bottomInset = 0,
  onAreaChange,
}: MapViewProps) => {
  const surface = useRef<HTMLDivElement>(null);
  const [gestures] = useState(() =>
    zoom<HTMLDivElement, unknown>().scaleExtent(SCALE_LIMITS).clickDistance(4),
  );
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const [view, setView] = useState<ZoomTransform>();
  const uncovered = {...size, height: Math.max(1, size.height - bottomInset)};
  const isMeasured = size.width > 0;

  const reportArea = useEffectEvent((settled: ZoomTransform) =>
    onAreaChange?.(areaOf(settled, uncovered)),
  );
  const moveTo = useEffectEvent((target: MapViewProps['camera']) =>
    gestures.transform(select(surface.current!), viewOf(target, uncovered)),
  );

  useEffect(() => {
    const element = surface.current!;
    let hasMoved = false;
    gestures
      .on('zoom', ({transform}: ZoomEvent) => {
        hasMoved = true;
        setView(transform);
      })
      .on('end', ({transform}: ZoomEvent) => {
        if (hasMoved) {
          hasMoved = false;
          reportArea(transform);
        }
      });
    select(element).call(gestures);

    // A screen further down the stack is hidden, and measures nothing.
    const observer = new ResizeObserver(() => {
      if (element.clientHeight > 0) {
        setSize({width: element.clientWidth, height: element.clientHeight});
      }
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, [gestures]);

  useEffect(() => {
    if (isMeasured) {
      moveTo(camera);
    }
  }, [camera, isMeasured]);

  // A sheet that rises or falls changes what can be seen.
  const reportCurrentArea = useEffectEvent(() => {
    if (view) {
      reportArea(zoomTransform(surface.current!));
    }
  });
  useEffect(() => reportCurrentArea(), [uncovered.height]);

  const zoomBy = (factor: number) =>
    gestures.scaleBy(select(surface.current!), factor, [
      uncovered.width / 2,
      uncovered.height / 2,
    ]);

  return {surface, size, view, zoomBy};
};
