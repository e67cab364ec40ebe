/** Scrolls the last element with `text` to the top of its scroll view. */
export function scrollTo(app, text) {
  return app
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView());
}
