/*
 * On a phone, a covered screen keeps its layout. In a browser, React Navigation sets it to
 * `display: none`, where FlashList measures each row as 0 high and renders all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  overflow: hidden;
  visibility: hidden;
}
