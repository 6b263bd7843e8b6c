import {expect, type Locator, type Page} from '@playwright/test';

type Name = string | RegExp;

export const buttonIn = (area: Page | Locator, name: Name) =>
  area.getByRole('button', {name, exact: true});

export const tap = (area: Page | Locator, name: Name) =>
  buttonIn(area, name).click();

export const sees = (area: Page | Locator, text: Name) =>
  expect(area.getByText(text).filter({visible: true}).first()).toBeVisible();

/** Presses a sheet's button, and waits for the sheet to leave. */
export const confirmSheet = async (page: Page, name: Name) => {
  await tap(page.getByRole('dialog'), name);
  await expect(page.getByRole('dialog', {includeHidden: true})).toHaveCount(0);
};

/** The row of a session in Table detail or My tables. */
export const sessionRow = (page: Page, {startsAt}: {startsAt: string}) => {
  const day = new Date(startsAt).toLocaleDateString('pt-BR', {
    day: 'numeric',
    month: 'short',
    timeZone: 'America/Sao_Paulo',
  });
  return page.getByRole('group', {name: new RegExp(`^.{3}, ${day}`)});
};

/** From Checkout to My tables. */
export const payByPix = async (page: Page) => {
  await tap(page, /^Pagar .* com PIX$/);
  await expect(
    page.getByRole('tab', {name: 'Minhas mesas', selected: true}),
  ).toBeVisible({timeout: 30_000});
};
