import SealCheck from '@phosphor-icons/core/assets/regular/seal-check.svg';
import Star from '@phosphor-icons/core/assets/regular/star.svg';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOwnReview} from '~/api/trust/reviews-api';
import GotItButton from '~/component/Button/GotItButton';
import Page from '~/component/Layout/Page';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import EmptyState from '~/component/States/EmptyState';
import QueryView from '~/component/States/QueryView';
import ReviewForm from '~/screens/Trust/Reviews/ReviewForm';
import Stars from '~/screens/Trust/Reviews/Stars';
import type {ScreenProps} from '~/types/routes';

const RateGm = ({route}: ScreenProps<'RateGm'>) => {
  const {t} = useTranslation('trust');
  const {tableId} = route.params;
  const own = useOwnReview(tableId);

  if (own.data?.review === null) {
    return <ReviewForm key={tableId} tableId={tableId} gm={own.data.gm} />;
  }
  return (
    <Page>
      {own.error?.code === 'not_played' ? (
        <EmptyState
          icon={Star}
          title={t('rate.tooSoon')}
          text={own.error.message}>
          <GotItButton />
        </EmptyState>
      ) : (
        <QueryView query={own} skeleton={<LinesSkeleton />}>
          {({review}) =>
            review && (
              <EmptyState
                icon={SealCheck}
                title={t('rate.already')}
                text={review.body && `“${review.body}”`}>
                <View className="items-center">
                  <Stars count={review.stars} size={28} />
                </View>
              </EmptyState>
            )
          }
        </QueryView>
      )}
    </Page>
  );
};

export default RateGm;
