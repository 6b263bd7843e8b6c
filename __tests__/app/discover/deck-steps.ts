import {act, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {renderApp} from '../../support/app/render-app';
import {pageOf} from './cards';

/** Its server answers the same tables whatever is swiped, as a lagging one would. */
export const openDeck = (tables: object[], {routes, ...options} = {}) =>
  renderApp({
    language: 'en',
    ...options,
    routes: {
      'GET /deck': pageOf(tables),
      'GET /deck/widenings': pageOf([]),
      'POST /swipes': {membership: null},
      ...routes,
    },
  });

export const findCard = (title: string) =>
  screen.findByRole('button', {name: title});

/** Puts a finger on the top card. Unlike `fireGestureHandler`, it can stay there. */
export const touchCard = async () => {
  // The gesture is attached a moment after the card is drawn.
  const {handlerTag} = await waitFor(() => getByGestureTestId('top-card'));
  const emit = (name: string, event: object) =>
    act(async () => {
      DeviceEventEmitter.emit(name, {handlerTag, translationY: 0, ...event});
    });
  const enter = (oldState: State, state: State, event?: object) =>
    emit('onGestureHandlerStateChange', {oldState, state, ...event});

  await enter(State.UNDETERMINED, State.BEGAN);
  await enter(State.BEGAN, State.ACTIVE);
  return {
    moveTo: (translationX: number) =>
      emit('onGestureHandlerEvent', {state: State.ACTIVE, translationX}),
    liftAt: (translationX: number, velocityX = 0) =>
      enter(State.ACTIVE, State.END, {translationX, velocityX}),
  };
};

export const dragCard = async (distance: number, velocity?: number) =>
  (await touchCard()).liftAt(distance, velocity);
