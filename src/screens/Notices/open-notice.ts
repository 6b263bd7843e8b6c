import {
  CommonActions,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import type {Notice, NoticeScreen} from '@vairolar/core/api/messages/notices';
import type {Routes, Segment} from '~/types/routes';

const push = <Name extends keyof Routes>(name: Name, params?: Routes[Name]) =>
  StackActions.push(name, params);

const goHome = (segment: Segment) => StackActions.popTo('Home', {segment});

/** The inbox stands in for a screen that a newer server names and this app lacks. */
export const actionToOpen = ({
  screen,
  tableId,
  sessionId,
  paymentId,
}: Notice) => {
  const actions: Record<NoticeScreen, NavigationAction | '' | null> = {
    table: tableId && push('TableDetail', {tableId}),
    manage_table: tableId && push('ManageTable', {tableId}),
    manage_session:
      tableId && sessionId && push('ManageSession', {tableId, sessionId}),
    checkout:
      tableId && push('Checkout', {tableId, sessionId: sessionId ?? undefined}),
    questions: tableId && push('Questions', {tableId}),
    dispute: paymentId && push('DisputeCase', {paymentId}),
    payments: push('PaymentHistory'),
    my_tables: goHome('MyTables'),
    payouts: goHome('Payouts'),
    inbox: null,
  };
  return actions[screen] || CommonActions.navigate('Inbox');
};
