/** Leaves the frame time to reach the glass before other work starts. */
const HANDOVER = 32;
/** A hidden screen draws no frames. */
const LONGEST_WAIT = 250;

/** Runs once what is being drawn now is on the screen. Returns a function that cancels it. */
export function afterPaint(run: () => void): () => void {
  let timer = setTimeout(finish, LONGEST_WAIT);
  const frame = requestAnimationFrame(() => {
    clearTimeout(timer);
    timer = setTimeout(finish, HANDOVER);
  });
  function cancel() {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  }
  function finish() {
    cancel();
    run();
  }
  return cancel;
}
