import {shot} from '../support/catalogue/shot';
import {confirmSheet, sees, tap} from '../support/hands';
import {test} from '../support/test';

test('an empty home, and the menu', async ({signIn}) => {
  const {page} = await signIn({name: 'Maria Aparecida de Albuquerque'});
  await sees(page, 'Adicionar sistemas');
  await shot(page, 'no-tables');
  await tap(page, 'Adicionar sistemas');
  await shot(page, 'add-systems');
  await confirmSheet(page, 'Fechar');

  await tap(page, 'Menu');
  await shot(page, 'menu');
});
