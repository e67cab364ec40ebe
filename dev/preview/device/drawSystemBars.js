const UPDATE_INTERVAL_MS = 200;

/**
 * Returns the `barStyle` of the last `StatusBar` in the React tree below `firstFiber` and its
 * siblings. react-native-web renders nothing for that component.
 */
function findBarStyle(firstFiber) {
  let barStyle;
  for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
    barStyle = fiber.memoizedProps?.barStyle ?? findBarStyle(fiber.child) ?? barStyle;
  }
  return barStyle;
}

function getRootFiber() {
  const container = document.getElementById('root');
  const key = Object.keys(container).find(name => name.startsWith('__reactContainer'));
  return container[key]?.stateNode.current;
}

function updateStatusBar() {
  const {dataset} = document.getElementById('status-bar');
  const now = new Date();
  dataset.time = `${now.getHours() % 12 || 12}:${String(now.getMinutes()).padStart(2, '0')}`;
  dataset.barStyle = findBarStyle(getRootFiber()) ?? 'dark-content';
}

/** Sets the safe-area insets, and with them the size of the status bar and the home indicator. */
export function drawSystemBars({topInset, bottomInset}) {
  const {style} = document.documentElement;
  style.setProperty('--top-inset', `${topInset}px`);
  style.setProperty('--bottom-inset', `${bottomInset}px`);
  updateStatusBar();
  setInterval(updateStatusBar, UPDATE_INTERVAL_MS);
}
