const CLOCK_INTERVAL_MS = 10_000;

function updateClock() {
  const now = new Date();
  const minutes = String(now.getMinutes()).padStart(2, '0');
  document.getElementById('status-bar').dataset.time = `${now.getHours() % 12 || 12}:${minutes}`;
}

/** Sets the safe-area insets, and with them the size of the status bar and the home indicator. */
export function drawSystemBars({topInset, bottomInset}) {
  const {style} = document.documentElement;
  style.setProperty('--top-inset', `${topInset}px`);
  style.setProperty('--bottom-inset', `${bottomInset}px`);
  updateClock();
  setInterval(updateClock, CLOCK_INTERVAL_MS);
}
