const NODE_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";

/** The test renderer has no native views, which the bottom sheet reports for every sheet. */
export function ignoreNodeHandleWarning() {
  const {warn} = console;
  console.warn = (message, ...details) => {
    if (message !== NODE_HANDLE_WARNING) warn(message, ...details);
  };
}
