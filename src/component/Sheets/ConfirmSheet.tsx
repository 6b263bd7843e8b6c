import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '~/component/Button/Button';
import Sheet from '~/component/Sheets/Sheet';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import Banner from '~/component/States/Banner';
import Text from '~/component/Text';
import type {Query} from '~/types/query';

type Props = {
  open: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  children?: ReactNode;
  /** What the user must read first, such as a refund. Confirming waits for it. */
  query?: Query<unknown>;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  busy?: boolean;
  danger?: boolean;
};

const ConfirmSheet = ({
  message,
  children,
  query,
  confirmLabel,
  cancelLabel,
  onConfirm,
  busy,
  danger,
  ...sheet
}: Props) => {
  const {t} = useTranslation();
  const waiting = Boolean(query?.loading || query?.error);
  return (
    <Sheet {...sheet}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {query?.loading && <LinesSkeleton count={2} />}
      {query?.error && (
        <Banner
          announce
          tone="warn"
          text={query.error.message}
          action={{label: t('buttons.retry'), onPress: query.refresh}}
        />
      )}
      {!waiting && children}
      <View className="gap-1 pt-2">
        <Button
          size="large"
          variant={danger ? 'danger' : 'filled'}
          label={confirmLabel}
          busy={busy}
          disabled={waiting}
          onPress={onConfirm}
        />
        <Button
          variant="quiet"
          label={cancelLabel ?? t('buttons.notNow')}
          onPress={sheet.onClose}
        />
      </View>
    </Sheet>
  );
};

export default ConfirmSheet;
