/* A sheet's frame hides what slides past it, but focus could still scroll that. `clip` can't scroll. */
[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}
