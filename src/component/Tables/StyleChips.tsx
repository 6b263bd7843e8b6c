import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import Chip from '~/component/Chip';
import {STYLE_ICONS} from '~/data/play-icons';

type Props = Pick<TableCard, 'styles'>;

const StyleChips = ({styles}: Props) => {
  const {t} = useTranslation();
  return styles.map(style => (
    <Chip key={style} icon={STYLE_ICONS[style]} label={t(`styles.${style}`)} />
  ));
};

export default StyleChips;
