import { rmSync } from 'node:fs';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { AppPage } from '../../support/AppPage';
import { findLayoutFaults } from './findLayoutFaults';
import { longNames } from './longNames';
import { OUTPUT_DIRECTORY } from './variants';

const TRANSITION_MS = 450;
const MAX_FULL_HEIGHT = 1800;
const ON_TOP_SCREEN = ':not([aria-hidden="true"] *)';
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'select-name',
];

/** Drives the preview in the variant's language, and captures what it shows. */
export class CapturePage extends AppPage {
  constructor(page, backend, variant, t) {
    super(page, backend);
    this.variant = variant;
    this.t = t;
  }

  /** Returns what the variant's dataset has for a name of the demo organisation. */
  getName(demoName) {
    return this.variant.dataset === 'extreme' ? (longNames[demoName] ?? demoName) : demoName;
  }

  async signIn({ phoneNumber, email }) {
    const { t } = this;
    await this.page.goto('/');
    await this.fillFields({ [t('auth.phoneLabel')]: phoneNumber });
    await this.pressButton(t('auth.sendCode'));
    await expect(this.getText(t('auth.otpTitle'))).toBeVisible();
    await this.fillFields({ [t('auth.codeLabel')]: this.backend.inbox.getLatestCode(email) });
    await this.openTab(t('tabs.Sync'));
    await expect(this.page.getByText(t('sync.lastSynced', { time: '' }))).toBeVisible({ timeout: 60_000 });
    await this.openTab(t('tabs.Home'));
  }

  /** Follows a deep link from Home, without reloading the app. */
  async openPath(screenPath) {
    for (const url of ['/', screenPath]) {
      await this.page.evaluate((targetUrl) => {
        history.pushState(null, '', targetUrl);
        dispatchEvent(new PopStateEvent('popstate'));
      }, url);
      await this.page.waitForTimeout(TRANSITION_MS);
    }
  }

  /** `fault` is `paused`, `failing` or `none`. */
  setDatabaseFault(fault) {
    return this.page.evaluate((value) => localStorage.setItem('preview.databaseFault', value), fault);
  }

  setCameraPermission(status) {
    return this.page.evaluate((value) => localStorage.setItem('preview.cameraPermission', value), status);
  }

  /** Waits until the top screen has loaded, saves it as `name`, and reports its accessibility and layout faults. */
  async capture(name, { isLoading = false } = {}) {
    const skeleton = this.page.locator(`[aria-label="${this.t('common.loading')}"]${ON_TOP_SCREEN}`);
    await this.page.waitForTimeout(TRANSITION_MS);
    if (!isLoading) await expect(skeleton).toHaveCount(0);
    const basePath = path.join(OUTPUT_DIRECTORY, this.variant.language, name);
    await this.page.screenshot({ path: `${basePath}.png` });
    expect.soft(await this.listFaults(), `Faults of ${name}`).toEqual([]);
    await this.captureFullHeight(`${basePath}.full.png`);
  }

  /** Captures the screen at `screenPath` while its queries are pending, and after they fail. */
  async captureQueryStates(name, screenPath) {
    await this.setDatabaseFault('paused');
    await this.openPath(screenPath);
    await this.capture(`${name}-loading`, { isLoading: true });
    await this.setDatabaseFault('failing');
    await this.capture(`${name}-failure`);
    await this.setDatabaseFault('none');
  }

  async listFaults() {
    const faults = await this.page.evaluate(findLayoutFaults);
    // Labels and colours are the same in every variant.
    if (this.variant.language !== 'en') return faults;
    const { violations } = await new AxeBuilder({ page: this.page })
      .exclude('[aria-hidden="true"]')
      .withRules(AXE_RULES)
      .analyze();
    const axeFaults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    // A picker is transparent, and lies over the pill that shows its value.
    return [...faults, ...axeFaults.filter((fault) => !fault.startsWith('color-contrast: <select'))];
  }

  /** If the screen scrolls, saves it again in a viewport that is tall enough for its content. */
  async captureFullHeight(filePath) {
    const { viewport } = this.variant;
    const topLayer = this.page.locator('body, [aria-modal="true"]').last();
    const hiddenHeight = await topLayer.locator(`div${ON_TOP_SCREEN}`).evaluateAll((elements) => {
      const scrollViews = elements.filter((element) => getComputedStyle(element).overflowY === 'auto');
      return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
    });
    // Up to this much is the padding under the content.
    if (hiddenHeight <= 24) return rmSync(filePath, { force: true });
    const height = Math.min(viewport.height + hiddenHeight, MAX_FULL_HEIGHT);
    await this.page.setViewportSize({ ...viewport, height });
    await this.page.waitForTimeout(TRANSITION_MS);
    await this.page.screenshot({ path: filePath });
    await this.page.setViewportSize(viewport);
  }
}
