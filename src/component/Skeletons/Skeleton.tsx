import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {runtime} from '~/store/runtime';

type Props = {
  /** Plain Views sized with `style`. Each leaf is drawn as a bone. */
  children: ReactElement;
};

/** A card of shimmering bones. */
const Skeleton = ({children}: Props) => {
  const {t} = useTranslation();
  const {Shimmer} = runtime().device;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="rounded-xl bg-card p-4">
      <Shimmer>{children}</Shimmer>
    </View>
  );
};

export default Skeleton;
