import {openScreen} from '../support/browser/phone';
import {press} from '../support/browser/presses';
import {shot} from '../support/catalogue/shot';
import {shotUsualStates} from '../support/catalogue/states';
import {button, choose, confirmSheet, sees, tap} from '../support/hands';
import {pay, seat} from '../support/server/tables';
import {test} from '../support/test';

const LONG_NAME = 'Maria Aparecida de Albuquerque';
const LONG_TITLE =
  'As Crônicas Esquecidas do Arquipélago das Tempestades Rubras';

test('profile and reviews', async ({newUser, newTable, openApp, server}) => {
  const gm = await newUser({name: 'Mestre Ivo'});
  const table = await newTable(gm, {schedule: {count: 6}});
  const params = {tableId: table.id};
  const players = [
    await newUser({name: 'Ana'}),
    await newUser({name: LONG_NAME}),
    await newUser({name: 'Caio'}),
  ];
  const [ana, maria, caio] = players;
  for (const player of players) {
    await seat(gm, player, table);
  }
  for (const session of table.sessions.slice(0, 3)) {
    await server.advanceTo(session.startsAt, {hours: 4});
    for (const player of players) {
      await player.api.post(`/sessions/${session.id}/confirm`);
    }
  }
  await gm.api.post(`/sessions/${table.sessions[3].id}/cancel`);
  await caio.api.post(`/tables/${table.id}/review`, {stars: 4});
  await maria.api.post(`/tables/${table.id}/review`, {
    stars: 5,
    body: 'Foi minha primeira mesa e ele explicou tudo com calma. Começa na hora e cada NPC tem uma voz.',
  });

  const page = await openApp({
    user: ana,
    screen: 'PersonProfile',
    params: {userId: gm.id},
  });
  await shot(page, 'gm-profile');
  await openScreen(page, 'PersonProfile', {userId: maria.id});
  await shot(page, 'player-profile');
  await openScreen(page, 'MyTables');
  await shot(page, 'invitation');
  await openScreen(page, 'TableDetail', params);
  await shot(page, 'table');
  await openScreen(page, 'RateGm', params);
  await choose(page, '4 estrelas');
  await shot(page, 'rate');
  await ana.api.post(`/tables/${table.id}/review`, {
    stars: 4,
    body: 'Ótimo ritmo.',
  });
  await openScreen(page, 'MyTables');
  await openScreen(page, 'RateGm', params);
  await shot(page, 'rated');
  await shotUsualStates(page, 'rate', /\/review$/);
  await openScreen(page, 'PersonProfile', {userId: gm.id});
  await shotUsualStates(page, 'profile', /\/users\//);
});

test('questions', async ({newUser, newTable, openApp}) => {
  const gm = await newUser({name: 'Mestre Ivo'});
  const maria = await newUser({name: LONG_NAME});
  const askAround = async (host, asker) => {
    const {id: tableId} = await newTable(host, {title: LONG_TITLE});
    const ask = body => asker.api.post(`/tables/${tableId}/questions`, {body});
    const {id} = await ask('Nunca joguei. Preciso levar ficha pronta?');
    await host.api.put(`/questions/${id}/answer`, {
      answer: 'Não precisa! A gente monta junto na sessão zero.',
      published: true,
    });
    await ask('Posso chegar meia hora atrasada? Saio tarde do trabalho.');
    return {tableId};
  };
  const own = await askAround(gm, maria);
  const hers = await askAround(maria, gm);
  const quiet = await newTable(maria);

  const page = await openApp({user: gm, screen: 'Questions', params: own});
  await shot(page, 'questions-gm');
  await tap(page, 'Responder');
  await shot(page, 'answer');
  await confirmSheet(page, 'Agora não');
  await press(button(page, /^Denunciar ou bloquear/).first());
  await shot(page, 'safety-menu');
  await tap(page, /^Denunciar o que/);
  await choose(page, 'Spam');
  await tap(page, 'Enviar denúncia');
  await sees(page, 'Denúncia enviada');
  await shot(page, 'block-offer');
  await openScreen(page, 'Questions', hers);
  await shot(page, 'questions-player');
  await openScreen(page, 'Questions', {tableId: quiet.id});
  await shot(page, 'questions-empty');
  await tap(page, 'Perguntar ao mestre');
  await shot(page, 'ask');
  await shotUsualStates(page, 'questions', /\/questions$/);
});

test('blocks', async ({newUser, newTable, openApp}) => {
  const gm = await newUser({name: LONG_NAME});
  const table = await newTable(gm, {title: LONG_TITLE, priceCents: 4500});
  const player = await newUser();
  await seat(gm, player, table);
  await pay(player, table.sessions[0]);

  const page = await openApp({user: player, screen: 'BlockedPeople'});
  await shot(page, 'blocked-empty');
  await openScreen(page, 'RateGm', {tableId: table.id});
  await shot(page, 'rate-too-soon');
  await openScreen(page, 'PersonProfile', {userId: table.id});
  await shot(page, 'profile-gone');
  await openScreen(page, 'PersonProfile', {userId: gm.id});
  await tap(page, `Denunciar ou bloquear ${LONG_NAME}`);
  await tap(page, `Bloquear ${LONG_NAME}`);
  await shot(page, 'block');
  await confirmSheet(page, 'Bloquear');
  await shot(page, 'blocked-profile');
  await player.api.put(`/me/blocks/${(await newUser({name: 'Caio'})).id}`);
  await openScreen(page, 'BlockedPeople');
  await shot(page, 'blocked');
  await tap(page, `Desbloquear ${LONG_NAME}`);
  await shot(page, 'unblock');
  await shotUsualStates(page, 'blocked', '/me/blocks');
});
