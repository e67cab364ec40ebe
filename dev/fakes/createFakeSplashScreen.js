/** `isVisible()` is true until the app calls `hide()`. */
export function createFakeSplashScreen() {
  let isVisible = true;

  return {
    hide() {
      isVisible = false;
    },
    isVisible: () => isVisible,
  };
}
