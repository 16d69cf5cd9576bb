// These keys are public test data. Only the emulators trust them.

/** An Ed25519 key pair in base64url. */
export const TEST_RECEIPT_PUBLIC_KEY =
  'Gcl5L9xwCEWtwtp_iP_zabtIsPH69olaRn8VAD0Mb_4';
export const TEST_RECEIPT_PRIVATE_KEY =
  'NbGDu8eTGPt0ewWHZPl1yeedeF9sCaW3VIG8OnRmN2g';

export const TEST_MESSAGE_HASH_SECRET = 'emulator-message-hash-secret';
