import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import type {Device} from '~/types/device';

/** The view needs `collapsable={false}`, or it may have no native view to draw. */
export const capture: Device['capture'] = async (view, {width, height}) => {
  // iOS takes points and answers a bare path; Android takes pixels and answers a URI.
  const onIos = Platform.OS === 'ios';
  const scale = onIos ? PixelRatio.get() : 1;
  const file = await captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    width: width / scale,
    height: height / scale,
  });
  return onIos ? `file://${file}` : file;
};
