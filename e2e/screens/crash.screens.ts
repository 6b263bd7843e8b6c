import {expect} from '@playwright/test';
import {shot} from '../support/catalogue/shot';
import {sees, tap} from '../support/hands';
import {test} from '../support/test';

test('a screen that crashes leaves a way back', async ({
  signIn,
  consoleErrors,
}) => {
  // Opened with no table to show, it throws while rendering.
  const {page} = await signIn({screen: 'TableDetail'});
  await sees(page, 'Falha crítica!');
  await shot(page, 'crashed');

  await tap(page, 'Voltar');
  await tap(page, 'Menu');
  await expect(page.getByRole('dialog', {name: 'Menu'})).toBeVisible();
  // Only a build that prints React's warnings words it so.
  expect(consoleErrors.splice(0)).toEqual([
    expect.stringContaining('The above error occurred in the <TableDetail>'),
  ]);
});
