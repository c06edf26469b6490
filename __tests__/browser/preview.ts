import { expect, test as baseTest } from '@playwright/test';

import { createI18n } from '@/locales/i18n';

/** Drives the preview by role and label. `t` translates into the project's language. */
function createPreview(page, projectName, t) {
  const findControl = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();

  return {
    t,
    findControl,
    pressButton: (name) => findControl('button', name).click(),
    /** Presses the first button whose label contains `text`. */
    pressRow: (text) => page.getByRole('button', { name: text }).first().click(),
    openTab: (name) => findControl('tab', t(`home.tabs.${name}`)).click(),
    enterText: (label, text) => findControl('textbox', label).fill(text),
    expectText: (text) =>
      expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),

    goBack() {
      return this.pressButton(t('common.back'));
    },

    async signIn({ email, password }) {
      await this.enterText(t('auth.email'), email);
      await this.enterText(t('auth.password'), password);
      await this.pressButton(t('auth.signIn.submit'));
      await this.pressButton(t('auth.biometrics.skip'));
      await expect(findControl('tab', t('home.tabs.Home'))).toBeVisible();
    },

    async chooseFiles(buttonName, files) {
      const fileChooser = page.waitForEvent('filechooser');
      await this.pressButton(buttonName);
      await (await fileChooser).setFiles(files);
    },

    async scrollBy(distancePx) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height * 0.6);
      await page.mouse.wheel(0, distancePx);
    },

    async saveScreenshot(name) {
      await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
      // Animated transitions run in JavaScript, so Playwright cannot await them.
      await page.waitForTimeout(350);
      await page.screenshot({ path: `screenshots/${projectName}/${name}.png` });
    },
  };
}

export const test = baseTest.extend({
  async preview({ page, locale }, runTest, testInfo) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto('/');
    await runTest(createPreview(page, testInfo.project.name, createI18n(locale.slice(0, 2)).t));
    expect(pageErrors).toEqual([]);
  },
});

export function toJpegFile(bytes, index = 0) {
  return { name: `page-${index}.jpg`, mimeType: 'image/jpeg', buffer: Buffer.from(bytes) };
}
