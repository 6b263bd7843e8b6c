import {shot} from '../support/catalogue/shot';
import {button, choose, field, fill, sees, tap, tick} from '../support/hands';
import {pickPhoto, portrait} from '../support/steps';
import {test} from '../support/test';

const EMAIL = 'maria.albuquerque@example.com';

test('sign-in and onboarding', async ({openApp, server}) => {
  const page = await openApp();
  await shot(page, 'e-mail');
  await fill(page, 'E-mail', EMAIL);
  await tap(page, 'Continuar');
  await field(page, 'Código').waitFor();
  const code = await server.nextCode(EMAIL);
  await fill(page, 'Código', code === '204816' ? '111111' : '204816');
  await page.getByRole('alert').waitFor();
  await shot(page, 'wrong-code');
  await fill(page, 'Código', code);

  await field(page, 'Nome ou apelido').waitFor();
  await tap(page, 'Continuar');
  await shot(page, 'about-errors');
  await tap(page, 'Voltar');
  await shot(page, 'leaving');
  await tap(page, 'Agora não');

  await fill(page, 'Nome ou apelido', 'Maria Aparecida de Albuquerque');
  await tap(page, /^Cidade/);
  await fill(page, 'Buscar cidade', 'Valkaria');
  await sees(page, 'Essa não está no nosso mapa');
  await shot(page, 'city-unknown');
  await fill(page, 'Buscar cidade', 'vila');
  await button(page, /^Vila Bela/).waitFor();
  await shot(page, 'cities');
  await tap(page, /^Vila Bela/);
  await choose(page, 'Iniciante');
  await pickPhoto(page, await portrait());
  await tap(page, 'Remover foto');
  await shot(page, 'photo-removal');
  await tap(page, 'Agora não');
  await shot(page, 'about');
  await tap(page, 'Continuar');

  await tick(page, 'Tormenta20');
  await tap(page, /^Outro sistema/);
  await shot(page, 'systems');
  await fill(page, 'Buscar sistema', 'Contos da Caatinga');
  await sees(page, 'Nenhum sistema com esse nome');
  await shot(page, 'system-unknown');
  await tap(page, /^Adicionar/);
  await tick(page, 'Interpretação');
  await shot(page, 'taste');
  await tap(page, 'Continuar');

  await tick(page, 'Terça à noite');
  await shot(page, 'week');
});
