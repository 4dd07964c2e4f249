const MIN_PULL_DISTANCE = 120;

/** React Native Web has no refresh control, so a downward mouse drag calls `refresh`. */
export function subscribeToPull(refresh: () => void): void {
  let startY = 0;
  addEventListener('pointerdown', (event) => (startY = event.clientY));
  addEventListener('pointerup', (event) => {
    if (event.clientY - startY < MIN_PULL_DISTANCE) return;
    getSelection()?.removeAllRanges();
    refresh();
  });
}
