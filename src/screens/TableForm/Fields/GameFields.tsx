import {STYLES} from '@vairolar/core/rules/styles';
import {useTranslation} from 'react-i18next';
import CheckList from '~/component/Inputs/CheckList';
import {STYLE_ICONS} from '~/data/play-icons';
import SystemPicker from '~/screens/Pickers/SystemPicker';
import AnchoredText from '~/screens/TableForm/Fields/AnchoredText';
import ErrorAnchor from '~/screens/TableForm/Frame/ErrorAnchor';
import type {FieldsProps} from '~/screens/TableForm/table-values';

const GameFields = ({form}: FieldsProps) => {
  const {t} = useTranslation('tableForm');
  const {errors} = form;
  return (
    <>
      <AnchoredText
        {...form.field('title')}
        label={t('game.title')}
        placeholder={t('game.titleExample')}
        limit={60}
      />
      <ErrorAnchor error={errors.systemId}>
        <SystemPicker
          {...form.field('system')}
          error={errors.systemId}
          label={t('game.system')}
        />
      </ErrorAnchor>
      <AnchoredText
        {...form.field('description')}
        label={t('game.description')}
        placeholder={t('game.descriptionExample')}
        limit={1000}
        multiline
      />
      <ErrorAnchor error={errors.styles}>
        <CheckList
          {...form.field('styles')}
          label={t('game.styles')}
          choices={STYLES.map(value => ({
            value,
            label: t(`styles.${value}`),
            icon: STYLE_ICONS[value],
          }))}
        />
      </ErrorAnchor>
    </>
  );
};

export default GameFields;
