import {useNavigation} from '@react-navigation/native';
import {toast} from '~/utils/toast';

/** Says that a form was saved and leaves it, unless the GM went elsewhere while it was saving. */
export const useFinish = () => {
  const navigation = useNavigation();
  return (outcome: string, leave = () => navigation.goBack()) => {
    toast(outcome);
    if (navigation.isFocused()) {
      leave();
    }
  };
};
