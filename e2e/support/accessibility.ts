import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns one line for each element that has a serious or critical axe violation. */
export async function findAccessibilityViolations(page: Page, ruleIds?: string[]) {
  // The status bar belongs to the preview, not to the app.
  const axe = new AxeBuilder({ page }).setLegacyMode().exclude('#status-bar');
  const { violations } = await (ruleIds ? axe.withRules(ruleIds) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}
