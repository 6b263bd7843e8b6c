import {shot} from '../support/catalogue/shot';
import {test} from '../support/test';

test('the menu', async ({signIn}) => {
  const {page} = await signIn();
  await page.getByRole('button', {name: 'Menu'}).click();
  await shot(page, 'menu');
});
