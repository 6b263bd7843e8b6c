import {act, fireEventAsync, screen} from '@testing-library/react-native';
import texts from '~/data/texts/pt/disputes.json';
import {$revision} from '~/store/connection';
import {renderApp} from '../../support/app/render-app';
import {serverEmits} from '../../support/app/server-event';
import {heldReply} from '../data/start-data-layer';
import {press} from './steps';

const notice = (kind, title) => ({kind, title, body: '…', screen: 'payments'});

test('a form that finishes saving after it was left closes no other screen', async () => {
  const saving = heldReply();
  await renderApp({
    screen: 'FileReport',
    params: {
      subject: 'table',
      subjectId: '7b0e4c1e-52a4-4f0b-9d57-0c6f3f1f2a02',
    },
    routes: {'POST /reports': saving.route},
  });
  await fireEventAsync.press((await screen.findAllByRole('radio'))[0]);
  await press(texts.report.send);
  await press('Voltar');
  await press('Avisos');

  await act(async () => saving.answer({}));
  await screen.findByText(texts.report.sent);

  expect(screen.getByRole('heading', {name: 'Avisos'})).toBeOnTheScreen();
});

test('a burst of notices is one toast and one refresh, and Checkout is spared its own payment', async () => {
  await renderApp({screen: 'Checkout', params: {tableId: 't1'}});
  const refreshes = jest.fn();
  const stop = $revision.listen(refreshes);

  await serverEmits(
    'notice.new',
    notice('payment_held', 'Pagamento confirmado'),
    notice('session_cancelled', 'Sessão cancelada'),
    ...Array(9).fill(notice('refund_started', 'Reembolso a caminho')),
  );
  await screen.findByText('10 avisos novos');
  stop();

  expect(
    screen.getByText('Sessão cancelada · Reembolso a caminho'),
  ).toBeOnTheScreen();
  expect(refreshes).toHaveBeenCalledTimes(1);
});
