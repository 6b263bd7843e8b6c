import ChatsCircle from '@phosphor-icons/core/assets/regular/chats-circle.svg';
import {useTranslation} from 'react-i18next';
import Page from '~/component/Layout/Page';
import EmptyState from '~/component/States/EmptyState';
import QueryView from '~/component/States/QueryView';
import BubblesSkeleton from '~/screens/Chat/BubblesSkeleton';
import type {Query} from '~/types/query';

type Props = {query: Query<unknown>};

const NoMessages = ({query}: Props) => {
  const {t} = useTranslation('chat');
  return (
    <Page>
      <QueryView query={query} skeleton={<BubblesSkeleton />}>
        {() => (
          <EmptyState
            icon={ChatsCircle}
            title={t('empty')}
            text={t('emptyHint')}
          />
        )}
      </QueryView>
    </Page>
  );
};

export default NoMessages;
