import {expect} from '@playwright/test';
import {test} from '../support/operator';
import {shot} from '../support/catalogue/shot';
import {pay, seat} from '../support/server/tables';

const LONGEST_TITLE =
  'As Crônicas Esquecidas do Império Submerso de Valkaria: XIII';

test('pages that anyone can open', async ({desk, newUser, newTable}) => {
  const gm = await newUser({name: 'Maria Aparecida de Albuquerque'});
  const shootPage = async (name, path) => {
    await desk.goto(path);
    await shot(desk, name);
  };
  const {id} = await newTable(gm, {
    title: LONGEST_TITLE,
    systemId: 'tormenta20',
    format: 'in_person',
    venue: 'public',
    priceCents: 3500,
    beginnersWelcome: true,
    contentNotes: 'Afogamento e horror corporal',
  });
  await shootPage('table', `/t/${id}`);
  await gm.api.post(`/tables/${id}/close`);
  await shootPage('table-closed', `/t/${id}`);
  await shootPage('table-missing', '/t/abc');
  await shootPage('problem', '/card/abc');
  await shootPage('terms', '/terms');
  await shootPage('privacy', '/privacy');
  await shootPage('contact', '/contact');
  await shootPage('deletion', '/delete-account');
});

test('deleting an account', async ({desk, newUser, newTable, server}) => {
  const [gm, player] = [await newUser(), await newUser()];
  const table = await newTable(gm, {title: LONGEST_TITLE, priceCents: 200_000});
  const [session] = table.sessions;
  await seat(gm, player, table);
  await pay(player, session);

  let language = 'pt';
  await desk.route(/delete-account/, async route => {
    const headers = {...route.request().headers(), 'accept-language': language};
    await route.fulfill({response: await route.fetch({headers})});
  });
  const submit = () =>
    Promise.all([
      desk.waitForEvent('load'),
      desk.getByRole('button').first().click(),
    ]);
  const answer = text => desk.getByRole('textbox').fill(text).then(submit);
  const identify = async ({email}, code?: string) => {
    await answer(email);
    await answer(code ?? (await server.nextCode(email)));
  };
  // A code works once, so each language starts from the first page.
  const shootAfter = async (name, heading, steps) => {
    const showIn = async chosen => {
      language = chosen;
      await desk.goto('/delete-account');
      await steps();
    };
    await showIn('pt');
    await expect(desk.getByRole('heading', {level: 1})).toHaveText(heading);
    await shot(desk, `deletion-${name}`, {showIn});
  };

  await shootAfter('wrong-code', 'Excluir conta', () =>
    identify({email: 'maria.aparecida.albuquerque@example.com'}, '12'),
  );
  await shootAfter('blocked', 'Ainda não dá para excluir', () =>
    identify(player),
  );
  await server.advanceTo(session.startsAt, {hours: 4});
  await player.api.post(`/sessions/${session.id}/confirm`);
  await shootAfter('confirm', 'Excluir conta', () => identify(gm));
  await shootAfter('done', 'Conta excluída', () =>
    newUser().then(identify).then(submit),
  );
});
