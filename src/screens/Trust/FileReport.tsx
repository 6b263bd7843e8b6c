import EyeSlash from '@phosphor-icons/core/assets/regular/eye-slash.svg';
import Flag from '@phosphor-icons/core/assets/regular/flag.svg';
import type {Person} from '@vairolar/core/api/accounts/accounts';
import * as reports from '@vairolar/core/api/trust/reports';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {fileReport} from '~/api/trust/reports-api';
import {useForm} from '~/api/use-form';
import FloatingAction from '~/component/Button/FloatingAction';
import ChoiceList from '~/component/Inputs/ChoiceList';
import Page from '~/component/Layout/Page';
import Banner from '~/component/States/Banner';
import ReasonField from '~/screens/Disputes/ReasonField';
import BlockOffer from '~/screens/Trust/Safety/BlockOffer';
import type {ScreenProps} from '~/types/routes';
import {toast} from '~/utils/toast';

const FileReport = ({route, navigation}: ScreenProps<'FileReport'>) => {
  const {t} = useTranslation('disputes');
  const {subject, subjectId} = route.params;
  const [offered, setOffered] = useState<Person>();
  const form = useForm(
    reports.fileReport.body,
    {kind: '', reason: ''},
    {
      draft: `report:${subjectId}`,
      toInput: values => ({...values, subject, subjectId}),
      onSubmit: async report => {
        const {blockable} = await fileReport(report);
        if (blockable && navigation.isFocused()) {
          return setOffered(blockable);
        }
        toast(t('report.sent'), {detail: t('report.next')});
        navigation.goBack();
      },
    },
  );
  const {kind} = form.values;

  if (offered) {
    return (
      <BlockOffer
        title={t('report.sent')}
        person={offered}
        onDone={() => navigation.goBack()}
      />
    );
  }
  return (
    <Page
      form
      action={
        <FloatingAction
          icon={Flag}
          label={t('report.send')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <Banner icon={EyeSlash} text={t('report.private')} />
      <ChoiceList
        {...form.field('kind')}
        label={t(`report.about.${subject}`)}
        choices={reports.CONDUCT_KINDS.map(value => ({
          value,
          label: t(`kinds.${value}`),
          detail: value === 'danger' ? t('report.emergency') : undefined,
        }))}
      />
      <ReasonField
        {...form.field('reason')}
        label={t(kind === 'other' ? 'problem.reason' : 'report.details')}
        hint={t('problem.report.hint')}
      />
    </Page>
  );
};

export default FileReport;
