import {useStore} from '@nanostores/react';
import type {City} from '@vairolar/core/api/finding/catalog';
import {distanceKm} from '@vairolar/core/rules/geo';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {lastMapSearch, type MapSearch} from '~/api/finding/map-api';
import {$locationAsked, $position, locate} from '~/store/finding/position';
import type {LocationAnswer, MapArea} from '~/types/device';
import {useLatest} from '~/utils/use-latest';

const FIRST_RADIUS_KM = 10;
const SAME_SPOT_KM = 0.2;

/** Opens on the last search, then follows the phone or the profile's town until the user steers. */
export const useMapSearch = (city: City) => {
  const home = useStore($position) ?? city;
  const [search, setSearch] = useState<MapSearch>(
    () => lastMapSearch() ?? {center: home, radiusKm: FIRST_RADIUS_KM},
  );
  // Null until the view has come to rest on the search.
  const [area, setArea] = useState<MapArea | null>(null);
  const [status, setStatus] = useState<LocationAnswer['status']>();
  const steered = useRef(false);
  const latest = useLatest(search);

  const change = (changes: Partial<MapSearch>) => {
    setSearch(old => ({...old, ...changes}));
    setArea(null);
  };

  const findHome = async (prompt: boolean) => {
    const found = await locate({prompt});
    setStatus(found);
    const center = $position.get() ?? city;
    // A fix can take seconds. One that says nothing new must not undo the user's panning.
    if (
      !steered.current &&
      distanceKm(center, latest.current.center) > SAME_SPOT_KM
    ) {
      change({center});
    }
    return found;
  };
  const findHomeUnbidden = useEffectEvent(findHome);

  // The phone's own question comes once. After that, only the user's tap brings it.
  useEffect(() => {
    findHomeUnbidden(!$locationAsked.get());
    $locationAsked.set(true);
  }, [city.id]);

  useEffect(() => {
    if (status !== 'denied') {
      return;
    }
    const backFromSettings = AppState.addEventListener('change', state => {
      if (state === 'active') {
        findHomeUnbidden(false);
      }
    });
    return () => backFromSettings.remove();
  }, [status]);

  return {
    home,
    search,
    area,
    setArea,
    denied: status === 'denied',
    setRadius: (radiusKm: number) => change({radiusKm}),
    steer: (changes: Partial<MapSearch>) => {
      steered.current = true;
      change(changes);
    },
    goHome: () => {
      steered.current = false;
      change({center: home});
      return findHome(true);
    },
  };
};
