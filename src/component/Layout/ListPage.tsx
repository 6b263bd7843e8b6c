import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {usePageScroll} from '~/component/Layout/use-page-scroll';
import RowsSkeleton from '~/component/Skeletons/RowsSkeleton';
import QueryView from '~/component/States/QueryView';
import type {Paging, Query} from '~/types/query';

const COLUMN = 'w-full max-w-2xl self-center px-4';

type Props<Item> = {
  query: Query<unknown> & Partial<Paging>;
  items: Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Tells kinds of row apart, such as headings and cards, so that like recycles like. */
  kindOf?: (item: Item) => string;
  empty: ReactNode;
  header?: ReactNode;
  skeleton?: ReactNode;
  action?: ReactNode;
};

const ListPage = <Item,>({
  query,
  items = [],
  keyOf,
  renderItem,
  kindOf,
  empty,
  header,
  skeleton,
  action,
}: Props<Item>) => {
  const {scrollProps} = usePageScroll(Boolean(action), query.refresh);
  const hasTop = Boolean(header || query.offline || query.error);
  return (
    <View className="flex-1 bg-page">
      <FlashList
        {...scrollProps}
        data={items}
        keyExtractor={keyOf}
        getItemType={kindOf}
        onEndReached={query.loadMore}
        // Otherwise a new first row would arrive out of sight, above the old one.
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item, index}) => (
          <View className={`${COLUMN} pb-3`}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          <View className={`${COLUMN} gap-3 pt-2 ${hasTop ? 'pb-3' : 'pb-0'}`}>
            {header}
            <QueryView query={query} skeleton={skeleton}>
              {() => items.length === 0 && empty}
            </QueryView>
          </View>
        }
        ListFooterComponent={
          query.loadingMore ? (
            <View className={COLUMN}>
              <RowsSkeleton count={1} />
            </View>
          ) : null
        }
      />
      {action}
    </View>
  );
};

export default ListPage;
