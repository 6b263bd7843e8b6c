import {STYLES} from '@vairolar/core/rules/styles';
import {useTranslation} from 'react-i18next';
import CheckList from '~/component/Inputs/CheckList';
import TextField from '~/component/Inputs/TextField';
import {STYLE_ICONS} from '~/data/play-icons';
import SystemPicker from '~/screens/Pickers/SystemPicker';
import type {FieldsProps} from '~/screens/TableForm/table-values';

const GameFields = ({form}: FieldsProps) => {
  const {t} = useTranslation('tableForm');
  const {errors} = form;
  return (
    <>
      <TextField
        {...form.field('title')}
        label={t('game.title')}
        placeholder={t('game.titleExample')}
        limit={60}
      />
      <SystemPicker
        {...form.field('system')}
        error={errors.systemId}
        label={t('game.system')}
      />
      <TextField
        {...form.field('description')}
        label={t('game.description')}
        placeholder={t('game.descriptionExample')}
        limit={1000}
        multiline
      />
      <CheckList
        {...form.field('styles')}
        label={t('game.styles')}
        choices={STYLES.map(value => ({
          value,
          label: t(`styles.${value}`),
          icon: STYLE_ICONS[value],
        }))}
      />
    </>
  );
};

export default GameFields;
