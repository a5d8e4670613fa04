import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Language } from '@/constants/appearance';
import { createFakeLocalization } from '@/dev/fakes/fake-system';
import { createFormatter, type Formatter } from '@/lib/format/formatter';

import { test } from '../support/preview-page';

interface Variant {
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  language: Language;
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS: Record<string, Variant> = {
  light: { viewport: PHONE, colorScheme: 'light', language: 'en' },
  dark: { viewport: PHONE, colorScheme: 'dark', language: 'en' },
  small: { viewport: SMALL_PHONE, colorScheme: 'light', language: 'en' },
  japanese: { viewport: SMALL_PHONE, colorScheme: 'dark', language: 'ja' },
  tablet: { viewport: { width: 820, height: 1180 }, colorScheme: 'light', language: 'ja' },
};

/** Longer than a sheet's transition, after which a closed sheet has left the page. */
const SETTLE_MS = 350;

interface Scenario extends Formatter {
  page: Page;
  /** The query parameters of this variant, for `openPreview`. */
  parameters: Record<string, string>;
  /** Saves `screenshots/<variant>/<name>.png`, and checks the page for overflow and accessibility. */
  capture(name: string): Promise<void>;
}

/** Lists the visible texts and controls that cross the window's edge outside a horizontal scroller. */
function listOverflowingElements(): string[] {
  const isInScroller = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  return Array.from(document.querySelectorAll('[dir="auto"], input, textarea, [role="button"]'))
    .filter((element) => !element.closest('[aria-hidden="true"]') && !isInScroller(element.parentElement))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .map((element) => element.textContent ?? '');
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Covered screens stay in the page's tab order, which a phone does not have.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Defines one test for each variant. Select variants with `--grep @light`. */
export function defineScenario(title: string, runScenario: (scenario: Scenario) => Promise<void>): void {
  for (const [variantName, { viewport, colorScheme, language }] of Object.entries(VARIANTS)) {
    test(`${title} @${variantName}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      const [languageTag, currency] = language === 'ja' ? ['ja-JP', 'JPY'] : ['en-GB', 'USD'];
      const deviceLocale = { ...createFakeLocalization().locale, languageTag };

      await runScenario({
        ...createFormatter({ language, deviceLocale, currency, isDiscreet: false, currentYear: 2027 }),
        page,
        parameters: { locale: languageTag, insets: viewport === PHONE ? '1' : '0' },
        async capture(name) {
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
          expect.soft(await page.evaluate(listOverflowingElements), `${name} overflows`).toEqual([]);
          if (viewport === PHONE)
            expect.soft(await listSeriousViolations(page), `${name} has violations`).toEqual([]);
        },
      });
    });
  }
}
