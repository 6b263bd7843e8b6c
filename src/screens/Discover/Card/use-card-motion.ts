import {useCallback, useEffect, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {$cardHeld} from '~/store/finding/held-card';
import type {Direction} from '~/store/finding/swipes';
import {useLatest} from '~/utils/use-latest';

export const DECIDING_DISTANCE = 110;
const SHORTEST_FLICK = 30;
const COAST_SECONDS = 0.12;
const DRAG_SLOP = 8;
const POINTS_PER_DEGREE = 18;
const SPRING = {damping: 22, stiffness: 240, mass: 1};
const FLIGHT = {duration: 320, easing: Easing.out(Easing.quad)};

/** A direction is that of a card on its way out. */
export type Place = 'under' | 'top' | Direction;

type Options = {
  place: Place;
  /** It comes back in from the left. */
  returning: boolean;
  onDecide: (direction: Direction) => boolean;
  onGone: () => void;
};

/** Goes by where the card would coast to, so a flick decides and a pull back cancels. */
const directionOf = (dragged: number, velocity: number): Direction | null => {
  'worklet';
  const reach = (dragged + velocity * COAST_SECONDS) * Math.sign(dragged);
  if (Math.abs(dragged) < SHORTEST_FLICK || reach < DECIDING_DISTANCE) {
    return null;
  }
  return dragged > 0 ? 'right' : 'left';
};

const setHeld = (held: boolean) => $cardHeld.set(held);

export const useCardMotion = (options: Options) => {
  const {place, returning} = options;
  const latest = useLatest(options);
  const exit = useWindowDimensions().width * 1.6;
  const x = useSharedValue(returning && place === 'top' ? -exit : 0);
  const y = useSharedValue(0);
  const depth = useSharedValue(place === 'under' ? 1 : 0);
  const pressed = useSharedValue(0);

  const springBack = useCallback(() => {
    'worklet';
    x.set(withSpring(0, SPRING));
    y.set(withSpring(0, SPRING));
  }, [x, y]);

  const flyOff = useCallback(
    (direction: Direction) => {
      'worklet';
      x.set(withTiming(direction === 'right' ? exit : -exit, FLIGHT));
    },
    [x, exit],
  );

  useEffect(() => {
    depth.set(withSpring(place === 'under' ? 1 : 0, SPRING));
    if (place === 'under' || place === 'top') {
      return springBack();
    }
    flyOff(place);
    const timer = setTimeout(() => latest.current.onGone(), FLIGHT.duration);
    return () => clearTimeout(timer);
  }, [place, depth, springBack, flyOff, latest]);

  useEffect(
    () => (place === 'top' ? () => setHeld(false) : undefined),
    [place],
  );

  const gesture = useMemo(() => {
    const decide = (direction: Direction) => {
      // A second finger may have pressed a button first.
      if (
        latest.current.place === 'top' &&
        !latest.current.onDecide(direction)
      ) {
        springBack();
      }
    };
    return Gesture.Pan()
      .withTestId(`${place}-card`)
      .enabled(place === 'top')
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .onBegin(() => {
        pressed.set(withTiming(1));
        scheduleOnRN(setHeld, true);
      })
      .onUpdate(({translationX, translationY}) => {
        x.set(translationX);
        y.set(translationY);
      })
      .onEnd(({translationX, velocityX}, released) => {
        const direction = released && directionOf(translationX, velocityX);
        if (direction) {
          flyOff(direction);
          scheduleOnRN(decide, direction);
        } else {
          springBack();
        }
      })
      .onFinalize(() => {
        pressed.set(withTiming(0));
        scheduleOnRN(setHeld, false);
      });
  }, [place, x, y, pressed, springBack, flyOff, latest]);

  const style = useAnimatedStyle(() => ({
    transform: [
      {translateX: x.get()},
      {translateY: y.get() + 7 * depth.get()},
      {rotate: `${x.get() / POINTS_PER_DEGREE}deg`},
      // Shrinks towards its foot, which then shows under the top card.
      {translateY: `${3 * depth.get()}%`},
      {scale: 1 - 0.06 * depth.get() - 0.012 * pressed.get()},
    ],
  }));

  const isAtRest = () => Math.hypot(x.get(), y.get()) < DRAG_SLOP;

  return {gesture, style, x, isAtRest};
};
