import type {
  NavigationAction,
  NavigationState,
  Router,
} from '@react-navigation/native';

const LEAVING = ['GO_BACK', 'POP', 'POP_TO', 'POP_TO_TOP', 'REPLACE'];

// The stack's own gestures name a target, and act on their source wherever it lies.
const isLate = (
  {routes, index}: NavigationState,
  {type, source, target}: NavigationAction,
) =>
  source !== undefined &&
  target === undefined &&
  (LEAVING.includes(type)
    ? source !== routes[index]?.key
    : !routes.some(({key}) => key === source));

/** A save may end after its screen was left. Its "go back" must not close the screen now in front. */
export const ignoreLateNavigation = <
  State extends NavigationState,
  Action extends NavigationAction,
>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> => ({
  getStateForAction: (state, action, options) =>
    isLate(state, action)
      ? state
      : router.getStateForAction(state, action, options),
});
