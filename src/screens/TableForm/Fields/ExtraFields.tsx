import SlidersHorizontal from '@phosphor-icons/core/assets/regular/sliders-horizontal.svg';
import {SAFETY_TOOLS, VENUES} from '@vairolar/core/api/tables/table-form';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import CheckList from '~/component/Inputs/CheckList';
import ChoiceList from '~/component/Inputs/ChoiceList';
import Stepper from '~/component/Inputs/Stepper';
import TextField from '~/component/Inputs/TextField';
import RowGroup from '~/component/Rows/RowGroup';
import SwitchRow from '~/component/Rows/SwitchRow';
import FoldRow from '~/screens/Gm/Parts/FoldRow';
import type {FieldsProps} from '~/screens/TableForm/table-values';

// One line of text, but too long to be read back without wrapping.
const NOTE = {
  limit: 140,
  multiline: true,
  minLines: 2,
  submitBehavior: 'blurAndSubmit',
} as const;

/** What a table can do without, folded away so that a first one is quick to open. */
const ExtraFields = ({form}: FieldsProps) => {
  const {t} = useTranslation('tableForm');
  const [open, setOpen] = useState(false);
  const {values, errors} = form;
  if (!open && (errors.contentNotes || errors.bring)) {
    setOpen(true);
  }

  return (
    <>
      <FoldRow
        icon={SlidersHorizontal}
        label={t('extras.title')}
        detail={t('extras.detail')}
        open={open}
        onChange={setOpen}
      />
      {open && (
        <>
          <Stepper
            {...form.field('minPlayers')}
            label={t('extras.minPlayers')}
            hint={t('extras.minHint')}
            min={0}
            max={values.seats}
            format={count =>
              count > 0 ? String(count) : t('extras.noMinimum')
            }
          />
          <RowGroup>
            <SwitchRow
              {...form.field('beginnersWelcome')}
              label={t('beginnersWelcome')}
              detail={t('extras.beginnersHint')}
            />
            <SwitchRow
              {...form.field('unlisted')}
              label={t('extras.unlisted')}
              detail={t('extras.unlistedHint')}
            />
          </RowGroup>
          {values.format === 'in_person' && (
            <ChoiceList
              {...form.field('venue')}
              label={t('extras.venue')}
              choices={[
                ...VENUES.map(value => ({value, label: t(`venues.${value}`)})),
                {value: null, label: t('extras.noVenue')},
              ]}
            />
          )}
          <TextField
            {...form.field('contentNotes')}
            {...NOTE}
            label={t('extras.contentNotes')}
            placeholder={t('extras.contentExample')}
          />
          <CheckList
            {...form.field('safetyTools')}
            label={t('extras.safety')}
            choices={SAFETY_TOOLS.map(value => ({
              value,
              label: t(`safetyTools.${value}`),
              detail: t(`safetyToolHints.${value}`),
            }))}
          />
          <TextField
            {...form.field('bring')}
            {...NOTE}
            label={t('extras.bring')}
            placeholder={t('extras.bringExample')}
          />
        </>
      )}
    </>
  );
};

export default ExtraFields;
