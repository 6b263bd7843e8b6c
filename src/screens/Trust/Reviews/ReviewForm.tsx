import PaperPlane from '@phosphor-icons/core/assets/regular/paper-plane-tilt.svg';
import {useNavigation} from '@react-navigation/native';
import type {Person} from '@vairolar/core/api/accounts/accounts';
import * as reviews from '@vairolar/core/api/trust/reviews';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {rateGm} from '~/api/trust/reviews-api';
import {useForm} from '~/api/use-form';
import Avatar from '~/component/Avatar';
import FloatingAction from '~/component/Button/FloatingAction';
import TextField from '~/component/Inputs/TextField';
import Page from '~/component/Layout/Page';
import Text from '~/component/Text';
import StarsField from '~/screens/Trust/Reviews/StarsField';
import {haptic} from '~/utils/haptics';
import {personName} from '~/utils/labels';
import {toast} from '~/utils/toast';

type Props = {tableId: string; gm: Person};

const ReviewForm = ({tableId, gm}: Props) => {
  const {t} = useTranslation('trust');
  const navigation = useNavigation();
  const form = useForm(
    reviews.rateGm.body,
    {stars: 0, body: ''},
    {
      draft: `review:${tableId}`,
      onSubmit: async review => {
        await rateGm(tableId, review);
        haptic('success');
        toast(t('rate.sent'));
        navigation.goBack();
      },
    },
  );

  return (
    <Page
      form
      action={
        <FloatingAction
          icon={PaperPlane}
          label={t('rate.send')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <View className="items-center gap-2">
        <Avatar person={gm} size={56} />
        <Text role="heading" variant="heading" className="w-full text-center">
          {t('rate.question', {name: personName(gm)})}
        </Text>
      </View>
      <StarsField {...form.field('stars')} label={t('rate.stars')} />
      <TextField
        {...form.field('body')}
        multiline
        limit={reviews.MAX_REVIEW_LENGTH}
        label={t('rate.text')}
        placeholder={t('rate.textExample')}
        hint={t('rate.public')}
      />
    </Page>
  );
};

export default ReviewForm;
