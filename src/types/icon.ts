import type {FC} from 'react';
import type {SvgProps} from 'react-native-svg';

/** What importing an SVG file gives. */
export type Drawing = FC<SvgProps>;
