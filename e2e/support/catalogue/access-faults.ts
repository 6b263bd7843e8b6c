import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {runAxe} from './run-axe';

const AXE = readFileSync(
  new URL(import.meta.resolve('axe-core/axe.min.js')),
  'utf8',
);

/** Serious and critical faults, by all of axe's rules or only that of contrast. */
export const accessFaults = async (page: Page, {contrastOnly = false} = {}) => {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(`${AXE}; null`);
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
