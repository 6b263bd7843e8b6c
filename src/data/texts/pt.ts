import agenda from '~/data/texts/pt/agenda.json';
import alerts from '~/data/texts/pt/alerts.json';
import auth from '~/data/texts/pt/auth.json';
import calendar from '~/data/texts/pt/calendar.json';
import chat from '~/data/texts/pt/chat.json';
import common from '~/data/texts/pt/common.json';
import demand from '~/data/texts/pt/demand.json';
import discover from '~/data/texts/pt/discover.json';
import disputes from '~/data/texts/pt/disputes.json';
import gm from '~/data/texts/pt/gm.json';
import map from '~/data/texts/pt/map.json';
import notices from '~/data/texts/pt/notices.json';
import onboarding from '~/data/texts/pt/onboarding.json';
import payments from '~/data/texts/pt/payments.json';
import payouts from '~/data/texts/pt/payouts.json';
import profile from '~/data/texts/pt/profile.json';
import settings from '~/data/texts/pt/settings.json';
import table from '~/data/texts/pt/table.json';
import tableForm from '~/data/texts/pt/tableForm.json';
import trust from '~/data/texts/pt/trust.json';

export const pt = {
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
