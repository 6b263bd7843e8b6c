import agenda from '~/data/texts/en/agenda.json';
import alerts from '~/data/texts/en/alerts.json';
import auth from '~/data/texts/en/auth.json';
import calendar from '~/data/texts/en/calendar.json';
import chat from '~/data/texts/en/chat.json';
import common from '~/data/texts/en/common.json';
import demand from '~/data/texts/en/demand.json';
import discover from '~/data/texts/en/discover.json';
import disputes from '~/data/texts/en/disputes.json';
import gm from '~/data/texts/en/gm.json';
import map from '~/data/texts/en/map.json';
import notices from '~/data/texts/en/notices.json';
import onboarding from '~/data/texts/en/onboarding.json';
import payments from '~/data/texts/en/payments.json';
import payouts from '~/data/texts/en/payouts.json';
import profile from '~/data/texts/en/profile.json';
import settings from '~/data/texts/en/settings.json';
import table from '~/data/texts/en/table.json';
import tableForm from '~/data/texts/en/tableForm.json';
import trust from '~/data/texts/en/trust.json';

export const en = {
  agenda,
  alerts,
  auth,
  calendar,
  chat,
  common,
  demand,
  discover,
  disputes,
  gm,
  map,
  notices,
  onboarding,
  payments,
  payouts,
  profile,
  settings,
  table,
  tableForm,
  trust,
};
