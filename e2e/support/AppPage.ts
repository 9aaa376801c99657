import { expect } from '@playwright/test';

/** Drives the preview as a user. Screens lower in the stack stay in the DOM, so only the top one is searched. */
export class AppPage {
  constructor(page, backend) {
    this.page = page;
    this.backend = backend;
  }

  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getButton(name) {
    return this.page.getByRole('button', { name });
  }

  async pressButton(name) {
    await this.getButton(name).last().click();
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillFields(valuesByLabel) {
    for (const [name, value] of Object.entries(valuesByLabel)) {
      await this.page.getByRole('textbox', { name, exact: true }).fill(value);
    }
  }

  async selectPickerValue(name, value) {
    await this.page.getByRole('combobox', { name }).selectOption(value);
  }

  async requestCode(phoneNumber) {
    await this.fillFields({ 'Registered mobile number': phoneNumber });
    await this.pressButton('Send code');
  }

  async submitSignIn({ phoneNumber, email }) {
    await this.requestCode(phoneNumber);
    await expect(this.getText('Enter the code')).toBeVisible();
    await this.fillFields({ '6-digit code': this.backend.inbox.getLatestCode(email) });
  }

  /** Opens the app, signs in, and waits for the first sync. */
  async signIn(login) {
    await this.page.goto('/');
    await this.submitSignIn(login);
    await this.openTab('Sync');
    await expect(this.getText(/^Last synced/)).toBeVisible();
    await this.openTab('Home');
  }

  async signOut() {
    await this.openTab('Profile');
    await this.pressButton('Sign out');
    await expect(this.getText('Sign out?')).toBeVisible();
    await this.pressButton('Sign out');
    await expect(this.getButton('Send code')).toBeVisible();
  }

  /** From a screen with a "New collection" button, fills in 10 bags of 520 kg gross and 5 kg tare. */
  async fillCollection(farmerName = 'Ramesh Patil') {
    await this.pressButton('New collection');
    await expect(this.getText('Choose farmer')).toBeVisible();
    await this.pressButton(farmerName);
    await this.fillFields({ Bags: '10', 'Gross weight': '520', Tare: '5' });
  }
}
