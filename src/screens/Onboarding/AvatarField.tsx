import {useStore} from '@nanostores/react';
import Camera from '@phosphor-icons/core/assets/regular/camera.svg';
import Trash from '@phosphor-icons/core/assets/regular/trash.svg';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {removeAvatar, saveAvatar} from '~/api/accounts/accounts-api';
import {useAction} from '~/api/use-action';
import {useConfirmation} from '~/api/use-confirmation';
import Avatar from '~/component/Avatar';
import Button from '~/component/Button/Button';
import IconButton from '~/component/Button/IconButton';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import Text from '~/component/Text';
import {$me} from '~/store/account';
import {runtime} from '~/store/runtime';
import {toast} from '~/utils/toast';

type Props = {displayName: string};

/** Saves at once, apart from the form around it. */
const AvatarField = ({displayName}: Props) => {
  const {t} = useTranslation('onboarding');
  const avatarUrl = useStore($me)?.avatarUrl ?? null;

  const choose = useAction(async () => {
    const image = await runtime().device.pickImage();
    if (image) {
      await saveAvatar(image);
      toast(t('avatar.saved'));
    }
  });
  const removal = useConfirmation(removeAvatar, t('avatar.removed'));

  return (
    <View className="flex-row items-center gap-4">
      <Avatar person={{displayName: displayName.trim(), avatarUrl}} size={76} />
      <View className="flex-1 gap-1.5">
        <Text variant="label">{t('avatar.label')}</Text>
        <View className="flex-row items-center gap-1">
          <Button
            variant="tonal"
            icon={Camera}
            label={t(avatarUrl ? 'avatar.change' : 'avatar.add')}
            busy={choose.busy}
            onPress={choose.run}
            className="shrink"
          />
          {avatarUrl ? (
            <IconButton
              icon={Trash}
              label={t('avatar.remove')}
              onPress={removal.ask}
            />
          ) : null}
        </View>
      </View>
      <ConfirmSheet
        {...removal.sheet}
        title={t('avatar.sure')}
        message={t('avatar.initials')}
        confirmLabel={t('buttons.remove')}
        danger
      />
    </View>
  );
};

export default AvatarField;
