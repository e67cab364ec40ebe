import {vi} from 'vitest';

const POLL_OPTIONS = {timeout: 20_000, interval: 50};

/** Returns a matcher that retries `isSatisfied(locator, expected)`, and its negation under `not`. */
function createLocatorMatcher(description, isSatisfied) {
  return async function matchLocator(locator, expected) {
    const {isNot} = this;
    try {
      await vi.waitUntil(
        async () => (await isSatisfied(locator, expected)) !== Boolean(isNot),
        POLL_OPTIONS,
      );
      return {pass: !isNot, message: () => ''};
    } catch (error) {
      const screenText = await locator.page().locator('body').innerText();
      const expectation = [isNot && 'not', description, expected].filter(Boolean).join(' ');
      return {
        pass: Boolean(isNot),
        message: () =>
          `Expected ${locator} ${expectation}: ${error.message}\n` +
          `Screen text: ${screenText.replace(/\n+/g, ' | ')}`,
      };
    }
  };
}

const isVisible = locator => locator.first().isVisible();

export const LOCATOR_MATCHERS = {
  toBeVisible: createLocatorMatcher('to be visible', isVisible),
  toBeHidden: createLocatorMatcher('to be hidden', async locator => !(await isVisible(locator))),
  toHaveCount: createLocatorMatcher(
    'to have count',
    async (locator, expectedCount) => (await locator.count()) === expectedCount,
  ),
  toHaveValue: createLocatorMatcher(
    'to have value',
    async (locator, expectedValue) => (await locator.inputValue()) === expectedValue,
  ),
  toContainText: createLocatorMatcher('to contain text', async (locator, expectedText) =>
    (await locator.innerText()).includes(expectedText),
  ),
};
