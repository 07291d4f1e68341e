html,
body {
  /* The app has its own swipe back, which the browser's would double. */
  overscroll-behavior-x: none;
  /* Korean lines break between words. */
  word-break: keep-all;
  color-scheme: only light;
}
