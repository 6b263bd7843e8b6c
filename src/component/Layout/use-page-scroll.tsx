import {useState} from 'react';
import {RefreshControl, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
import {usePalette} from '~/utils/palette';

const ACTION_HEIGHT = 56;
const GUTTER = 16;

/** What scrolling pages share: room at the bottom, and pull-to-refresh. */
export const usePageScroll = (
  hasAction: boolean,
  onRefresh?: () => Promise<unknown>,
) => {
  const palette = usePalette();
  const {bottom} = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const [refreshing, setRefreshing] = useState(false);
  const actionRoom = hasAction
    ? ACTION_HEIGHT * Math.min(Math.max(1, fontScale), FIXED_TEXT_SCALE) +
      GUTTER
    : 0;

  return {
    actionRoom,
    scrollProps: {
      keyboardShouldPersistTaps: 'handled' as const,
      // Lets a keyboard scroll a page that holds no control.
      tabIndex: 0 as const,
      contentContainerStyle: {paddingBottom: bottom + actionRoom + GUTTER},
      refreshControl: onRefresh && (
        <RefreshControl
          refreshing={refreshing}
          tintColor={palette.accent}
          colors={[palette.accent]}
          progressBackgroundColor={palette.card}
          onRefresh={() => {
            setRefreshing(true);
            onRefresh().finally(() => setRefreshing(false));
          }}
        />
      ),
    },
  };
};
