import {useEffect, useState, type ComponentType} from 'react';
import {View} from 'react-native';

/** Loads a screen's code when it first opens. React's own `lazy` would hold it back for 300 ms. */
export const lazy = <Props extends object>(
  load: () => Promise<{default: ComponentType<Props>}>,
) => {
  let loaded: ComponentType<Props> | undefined;

  const LazyScreen = (props: Props) => {
    const [Screen, setScreen] = useState(() => loaded);

    useEffect(() => {
      if (!Screen) {
        load().then(
          file => {
            loaded = file.default;
            setScreen(() => file.default);
          },
          // Thrown while rendering, where the screen's boundary catches it.
          error =>
            setScreen(() => {
              throw error;
            }),
        );
      }
    }, [Screen]);

    return Screen ? <Screen {...props} /> : <View testID="screen-to-come" />;
  };
  return LazyScreen;
};
