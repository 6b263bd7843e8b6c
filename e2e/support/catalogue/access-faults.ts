import type {Page} from '@playwright/test';
import axe from 'axe-core';
import {runAxe} from './run-axe';

/** Serious and critical faults, by all of axe's rules or only that of contrast. */
export const accessFaults = async (page: Page, {contrastOnly = false} = {}) => {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(runAxe, contrastOnly);
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`,
      ),
    );
};
