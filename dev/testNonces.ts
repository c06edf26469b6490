/** Each nonce selects one behaviour of the fake payment processor. */
export const TEST_NONCES = {
  valid: 'test-nonce-valid',
  declined: 'test-nonce-declined',
  insufficientFunds: 'test-nonce-insufficient-funds',
  delayed: 'test-nonce-delayed',
  lostResponse: 'test-nonce-lost-response',
} as const;
