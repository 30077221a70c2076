import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import { TEST_NOW } from '@/test/database';

/** With `TEST_NOW`, it gives every run the same questions and calendar. */
const RANDOM_SEED = '1';
const SAFE_AREA_INSETS = { top: 36, bottom: 20 };
const ANIMATION_SETTLE_MS = 600;
const OVERLAY_POLL_MS = 150;
const MIN_TOUCH_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=link], [role=radio], [role=switch], [role=tab], [role=checkbox]';

/** The URL parameters of the browser preview. docs/development.md describes them. */
interface Scenario {
  data?: 'sample' | 'empty' | 'newer';
  [parameter: string]: string | undefined;
}

export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly settings: object,
    private readonly projectName: string,
  ) {}

  async open({ data = 'sample', ...scenario }: Scenario = {}) {
    const query = new URLSearchParams({
      data,
      startTime: TEST_NOW.toISOString(),
      seed: RANDOM_SEED,
      settings: JSON.stringify(this.settings),
      ...scenario,
    });
    await this.page.goto(`/?${query}`);
  }

  /** Taps the last matching control, which is the one on the topmost screen or sheet. */
  async press(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.waitForOverlayToSettle();
    await this.page.getByRole(role, { name, exact: true }).last().tap();
  }

  async openMenuEntry(name: string) {
    await this.press('எல்லாப் பகுதிகளும்');
    await this.page.getByRole('dialog').waitFor();
    await this.press(name);
  }

  /** Saves screenshots/<project>/<name>.png and checks the state's accessibility. */
  async capture(name: string) {
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await this.page.screenshot({
      path: `screenshots/${this.projectName}/${name}.png`,
      animations: 'disabled',
    });
    expect.soft(await this.findSmallControls(), `small controls in ${name}`).toEqual([]);
    expect.soft(await this.findAxeViolations(), `axe violations in ${name}`).toEqual([]);
  }

  /** A sheet can pause for a frame while it slides in, which Playwright takes for being still. */
  private async waitForOverlayToSettle() {
    await this.page.evaluate(async (intervalMs) => {
      const getTitleTop = () =>
        document.querySelector('[role=dialog] [role=heading]')?.getBoundingClientRect().top;
      let previousTop;
      while (getTitleTop() !== previousTop || previousTop > window.innerHeight) {
        previousTop = getTitleTop();
        await new Promise((resolve) => setTimeout(resolve, intervalMs));
      }
    }, OVERLAY_POLL_MS);
  }

  private findSmallControls() {
    return this.page.locator(CONTROL_SELECTOR).evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter((control) => control.offsetParent && !control.closest('[aria-hidden=true]'))
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_SIZE,
    );
  }

  private async findAxeViolations() {
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`));
  }
}

export const test = base.extend<{ settings: object; app: AppDriver }>({
  settings: [{}, { option: true }],
  app: async ({ page, settings }, provideFixture, testInfo) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await provideFixture(new AppDriver(page, settings, testInfo.project.name));

    expect(pageErrors).toEqual([]);
  },
});

export { expect };
