import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import type {Paging, Query} from '~/types/query';

type Props = {query: Query<{next: string | null}> & Paging};

const ShowMore = ({query}: Props) => {
  const {t} = useTranslation('gm');
  return query.data?.next ? (
    <Button
      variant="quiet"
      label={t('showMore')}
      busy={query.loadingMore}
      disabled={query.offline}
      onPress={query.loadMore}
    />
  ) : null;
};

export default ShowMore;
