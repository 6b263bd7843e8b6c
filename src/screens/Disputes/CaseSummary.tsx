import type {Dispute} from '@vairolar/core/api/money/disputes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '~/component/Chip';
import Card from '~/component/Layout/Card';
import Text from '~/component/Text';
import PaidFor from '~/screens/Payments/PaidFor';
import {formatMoney} from '~/utils/labels';

const TONES = {
  open: {payer: 'warn', gm: 'warn'},
  resolved_release: {payer: 'muted', gm: 'good'},
  resolved_refund: {payer: 'good', gm: 'muted'},
} as const;

type Props = {dispute: Dispute};

const CaseSummary = ({dispute}: Props) => {
  const {t} = useTranslation('disputes');
  const {status, viewerIs} = dispute;
  return (
    <Card>
      <PaidFor table={dispute.table} session={dispute.session} />
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-line pt-3">
        <Text variant="title">{formatMoney(dispute.amountCents)}</Text>
        <View>
          <Chip
            tone={TONES[status][viewerIs]}
            label={t(`case.${status}.chip`)}
          />
        </View>
      </View>
      <Text variant="small" tone="muted">
        {t(`case.${status}.${viewerIs}`)}
      </Text>
    </Card>
  );
};

export default CaseSummary;
