import {screen} from '@testing-library/react-native';

/** The params of the topmost screen of that name. */
export const openedWith = name =>
  screen.UNSAFE_root.findAll(({props}) => props.route?.name === name).at(-1)
    ?.props.route.params;
