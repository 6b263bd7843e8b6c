import palette from '@vairolar/core/palette.json';
import type {MapStyleElement} from 'react-native-maps';

const paint = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{color}],
});

// Google's own place icons look like pins.
const withoutPlaceIcons = {
  featureType: 'poi',
  elementType: 'labels.icon',
  stylers: [{visibility: 'off'}],
};

export const MAP_STYLES: Record<'light' | 'dark', MapStyleElement[]> = {
  light: [withoutPlaceIcons],
  dark: [
    withoutPlaceIcons,
    paint('all', 'geometry', palette.dark.card),
    paint('all', 'labels.text.fill', palette.dark.muted),
    paint('all', 'labels.text.stroke', palette.dark.page),
    paint('administrative', 'geometry.stroke', palette.dark.edge),
    paint('poi.park', 'geometry', palette.dark['good-tint']),
    paint('road', 'geometry', palette.dark.line),
    paint('water', 'geometry', palette.dark.page),
  ],
};
