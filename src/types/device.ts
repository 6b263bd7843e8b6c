import type {ComponentType, ReactElement, RefObject} from 'react';
import type {View} from 'react-native';
import type {Point} from '@vairolar/core/rules/geo';

export type KeyValueStorage = {
  get: (key: string) => string | null;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
};

export type LocationAnswer =
  {status: 'found'; point: Point} | {status: 'denied'} | {status: 'no_fix'};

export type MapArea = {
  north: number;
  south: number;
  east: number;
  west: number;
};

export type MapPin = Point & {id: string; title: string; color: string};

export type MapViewProps = {
  /** The view goes here whenever this object changes; the user pans freely between. */
  camera: {center: Point; radiusKm: number};
  pins: MapPin[];
  circle?: {center: Point; radiusKm: number};
  /** Height covered by a sheet, which the camera and the visible area leave out. */
  bottomInset?: number;
  accessibilityLabel: string;
  onPinPress?: (id: string) => void;
  onPress?: (point: Point) => void;
  onAreaChange?: (area: MapArea) => void;
  onFailure?: () => void;
};

export type CardPageProps = {url: string; onFailure: () => void};

/** Children are plain Views sized with `style`; each leaf is drawn as a bone. */
export type ShimmerProps = {children: ReactElement};

/** Open while mounted. Values are wall-clock text: `2027-01-15` or `19:00`. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  label: string;
  onPick: (value: string) => void;
  onDismiss: () => void;
};

/** `upload` is whatever this platform's FormData takes as a file. */
export type PickedImage = {uri: string; upload: unknown};

/** Everything that needs a phone. An entry point hands it to the app. */
export type Device = {
  storage: {plain: KeyValueStorage; secret: KeyValueStorage};
  randomId: () => string;
  /** Always settles. Asks for permission only when `prompt` is set. */
  locate: (options: {prompt: boolean}) => Promise<LocationAnswer>;
  openSettings: () => void;
  /** Null when the user backs out. */
  pickImage: () => Promise<PickedImage | null>;
  /** Answers the address of a PNG of exactly this many pixels. */
  capture: (
    view: RefObject<View | null>,
    size: {width: number; height: number},
  ) => Promise<string>;
  shareImage: (uri: string) => Promise<void>;
  shareDocument: (file: {
    name: string;
    type: string;
    text: string;
  }) => Promise<void>;
  shareLink: (link: {title: string; url: string}) => Promise<void>;
  MapView: ComponentType<MapViewProps>;
  CardPage: ComponentType<CardPageProps>;
  Shimmer: ComponentType<ShimmerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
