import {differenceInCalendarMonths, format} from 'date-fns';

const PRESSABLE_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem'];

/** Returns the things that a user does, built on the locators of `createLocators`. */
export function createUserActions({getByRole, getByText, getByTestId}) {
  /** Presses the last control named `name`: a sheet or dialog comes after the screen below it. */
  async function pressControl(name) {
    const controls = PRESSABLE_ROLES.map(role => getByRole(role, {name})).reduce((union, locator) =>
      union.or(locator),
    );
    await controls.last().click();
  }

  async function fillField(label, text) {
    await getByRole('textbox', {name: label})
      .or(getByRole('searchbox', {name: label}))
      .last()
      .fill(text);
  }

  async function openTab(name) {
    await getByRole('tab', {name: new RegExp(`^${name}`)})
      .last()
      .click();
  }

  async function waitForText(text) {
    await getByText(text).first().waitFor();
  }

  /** Chooses the local `date` in the open date picker and confirms it. */
  async function pickDate(date) {
    const picker = getByTestId('date-time-picker');
    const monthTitle = await picker.getByText(/^\w+ \d{4}$/).textContent();
    const monthCount = differenceInCalendarMonths(date, new Date(`1 ${monthTitle}`));
    for (let index = 0; index < Math.abs(monthCount); index += 1) {
      await pressControl(monthCount > 0 ? 'Next month' : 'Previous month');
    }
    await pressControl(format(date, 'd MMMM yyyy'));
    if (await picker.getByLabel('Time').isVisible()) await fillField('Time', format(date, 'HH:mm'));
    await pressControl('OK');
  }

  /** Signs in from the visitor's Catalog or the Sign In screen, and waits for the Dashboard. */
  async function signIn({email, password}) {
    await getByRole('button', {name: 'Sign in'}).first().waitFor();
    if (!(await getByRole('textbox', {name: 'Password'}).isVisible()))
      await pressControl('Sign in');
    await fillField('Email', email);
    await fillField('Password', password);
    await pressControl('Sign in');
    await getByRole('tab', {name: /^Dashboard/}).waitFor();
  }

  return {press: pressControl, fill: fillField, openTab, waitForText, pickDate, signIn};
}
