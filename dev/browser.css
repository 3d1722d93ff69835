/*
 * A covered screen keeps its layout, as it does on a phone. With the router's `display: none` each
 * row of its list measures nothing, so the list draws them all and goes on to load every page.
 */
[aria-hidden='true']:has(main) {
  display: flex !important;
  visibility: hidden;
}
