import {shot} from '../support/catalogue/shot';
import {tap} from '../support/hands';
import {test} from '../support/test';

test('the menu', async ({signIn}) => {
  const {page} = await signIn({name: 'Maria Aparecida de Albuquerque'});
  await tap(page, 'Menu');
  await shot(page, 'menu');
});
