import type {Device} from '~/types/device';
import BrowserMap from '../map/BrowserMap';
import CardFrame from './CardFrame';
import DateTimeDialog from './DateTimeDialog';
import Shimmer from './Shimmer';
import {capture} from './capture';
import {localStore} from './local-store';
import {locate} from './locate';
import {pickImage} from './pick-image';
import {
  openSettings,
  shareDocument,
  shareImage,
  shareLink,
} from './system-sheets';
import './device.css';

export const browserDevice: Device = {
  storage: {plain: localStore('plain'), secret: localStore('secret')},
  randomId: () => crypto.randomUUID(),
  locate,
  openSettings,
  pickImage,
  capture,
  shareImage,
  shareDocument,
  shareLink,
  MapView: BrowserMap,
  CardPage: CardFrame,
  Shimmer,
  DateTimePicker: DateTimeDialog,
};
