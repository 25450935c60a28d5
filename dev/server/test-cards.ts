export const TEST_CARDS = {
  charged: '4242424242424242',
  declined: '4000000000000002',
  failed: '4000000000000119',
} as const;
