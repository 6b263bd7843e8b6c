import {HOME} from '../../support/server/forms';
import {report, signInOperator} from '../../support/server/operator';
import {connect, urlOf} from '../../support/server/socket';
import {DAY, HOUR} from '../../support/server/world';
import {changeDestination} from '../payouts/earnings';
import {photo, upload} from './photos';

export const ZORA = {
  name: 'Zoraide',
  email: 'zq.mestra@example.com',
  address: 'Travessa do Grifo, 77',
  lat: -23.561234,
  linkNote: 'https://voz.example.com/toca-do-grifo',
  oldKey: '12345678909',
  key: 'cofre.do.grifo@example.com',
};

const signed = what => `${what}. ${ZORA.name}`;

/** One user who has done all there is to do, signing every text but her chat message. */
export const busyLife = async world => {
  const zora = await world.signUp({displayName: ZORA.name, email: ZORA.email});
  const ivo = await world.signUp({displayName: 'Mestre Ivo'});
  const pest = await world.signUp();
  const {avatarUrl} = await upload(zora, await photo().png().toBuffer());

  const hers = await world.openTable(zora, {
    title: signed('Mesa'),
    description: signed('Na minha casa'),
    contentNotes: signed('Aranhas'),
    bring: signed('Dados'),
    priceCents: 5000,
    place: {...HOME, address: ZORA.address, lat: ZORA.lat},
  });
  const online = await world.openTable(zora, {
    linkNote: ZORA.linkNote,
    schedule: {firstDate: '2027-02-05'},
  });
  const his = await world.openTable(ivo, {priceCents: 3000, place: HOME});
  await zora.post(`/tables/${his.id}/questions`, {body: signed('Tem gato?')});
  const asked = await ivo.post(`/tables/${hers.id}/questions`, {
    body: 'Onde é?',
  });
  await zora.put(`/questions/${asked.id}/answer`, {answer: ZORA.address});
  await world.seat(zora, hers, ivo);
  const request = await zora.post('/memberships', {
    tableId: his.id,
    message: signed('Oi'),
  });
  await ivo.post(`/memberships/${request.id}/accept`);
  const toHer = await world.pay(ivo, hers.sessions[0]);
  const toHim = await world.pay(zora, his.sessions[0]);
  // Paid twice by mistake, which earns a refund.
  await world.arrive(toHim);
  const phone = await connect(await urlOf(world), zora);
  await phone.say(his, 'Levo os salgadinhos');
  await zora.post(`/tables/${his.id}/messages/read`, {upToNumber: 1});

  await world.goTo(hers.sessions[0].startsAt, 4 * HOUR);
  await zora.post('/disputes', {
    paymentId: toHim.id,
    reason: signed('Foi curta'),
  });
  await ivo.post('/disputes', {
    paymentId: toHer.id,
    reason: 'Foi longa demais',
  });
  await zora.post(`/payments/${toHer.id}/dispute/answer`, {
    answer: signed('Não foi'),
  });
  const operator = await signInOperator(world);
  await operator.decide(toHim, 'release');
  await operator.decide(toHer, 'release');
  await operator.judge(
    await report(zora, 'user', pest, {reason: signed('Me ofendeu')}),
  );
  for (const user of [zora, ivo]) {
    for (const {sessions} of [hers, his]) {
      await user.post(`/sessions/${sessions[0].id}/confirm`);
    }
  }
  await world.advance(2 * DAY);
  await zora.post(`/tables/${his.id}/review`, {stars: 4, body: signed('Boa')});
  await ivo.post(`/tables/${hers.id}/review`, {
    stars: 5,
    body: `${ZORA.name} é ótima`,
  });
  await report(pest, 'user', zora, {reason: 'Uma denúncia sigilosa'});

  await zora.put('/wallet', {pixKeyKind: 'cpf', pixKey: ZORA.oldKey});
  await zora.post('/payouts', {amountCents: 4000});
  await world.advance(DAY);
  await changeDestination(world, zora, {pixKeyKind: 'email', pixKey: ZORA.key});

  await zora.post('/alerts', {maxKm: 10, lat: ZORA.lat, lng: HOME.lng});
  await zora.put(`/me/blocks/${pest.id}`);
  const later = {seats: 1, schedule: {firstDate: '2027-02-12'}};
  const full = await world.openTable(ivo, later);
  await world.seat(ivo, full, pest);
  await zora.put(`/tables/${full.id}/waitlist`);
  const liked = await world.openTable(ivo, later);
  await world.advance(HOUR);
  await zora.post('/swipes', {tableId: liked.id, direction: 'right'});
  await zora.post('/me/calendar/reset');
  const feed = await zora.get('/me/calendar');

  return {
    zora,
    ivo,
    pest,
    hers,
    his,
    online,
    phone,
    links: [avatarUrl, feed.url],
  };
};

/** Tables with a foreign key to users, or a column named as one. */
export const tablesAboutUsers = async ({store}) =>
  (
    await store.query(`
      select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
      union
      select table_name from information_schema.columns natural join information_schema.tables
      where table_schema = 'public' and table_type = 'BASE TABLE' and column_name in ('user_id', 'gm_id')`)
  ).rows.map(row => row.name);
