html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* A browser scrolls a clipping view to reveal a focused element, which displaces an opening sheet. */
#root [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A phone shows no focus ring, scrollbar track or tap highlight. */
* {
  outline: none !important;
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

textarea {
  resize: none;
}

/* react-native-safe-area-context measures an element that is padded by env(safe-area-inset-*). */
body > [style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

/* Inactive screens keep their layout, because FlashList mounts every row under display: none. */
#root [style*='display: none'][aria-hidden='true'],
#root [style*='z-index: -1']:has(> [aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
}

#status-bar,
#home-indicator {
  position: fixed;
  z-index: 100000;
  color: #101528;
  pointer-events: none;
}

#status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--top-inset);
  padding: 0 calc(var(--top-inset) * 0.65);
  font: min(15px, calc(var(--top-inset) * 0.55)) 'PlusJakartaSans-Bold';
}

#status-bar::before {
  content: attr(data-time);
}

#home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--bottom-inset));
  border-radius: 3px;
  background: currentColor;
}

#status-bar[data-bar-style='light-content'] {
  color: #f1f3fa;
}

@media (prefers-color-scheme: dark) {
  #home-indicator {
    color: #f1f3fa;
  }
}
