/**
 * Returns Playwright's locator methods for `page`, changed in two ways: they skip inactive
 * screens, and a string must match the whole name or text. Pass a RegExp to match a part.
 */
export function createLocators(page) {
  const filterVisible = locator => locator.filter({visible: true});

  return {
    getByRole: (role, options) => page.getByRole(role, {exact: true, ...options}),
    getByText: (text, options) => filterVisible(page.getByText(text, {exact: true, ...options})),
    getByLabel: (label, options) =>
      filterVisible(page.getByLabel(label, {exact: true, ...options})),
    getByPlaceholder: text => filterVisible(page.getByPlaceholder(text, {exact: true})),
    getByTestId: testId => filterVisible(page.getByTestId(testId)),
  };
}
