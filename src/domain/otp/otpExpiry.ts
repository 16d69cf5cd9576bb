const ESTIMATED_EXPIRY_SECONDS = 10 * 60;

interface OtpExpiry {
  /** Milliseconds since the epoch. */
  expiresAt: number;
  durationMs: number;
  /** True when the text states no validity. */
  isEstimate: boolean;
}

/** Returns when a code expires, counted from its receipt at `timestamp`. */
export function getOtpExpiry({
  timestamp,
  otpExpirySeconds,
}: {
  timestamp: number;
  otpExpirySeconds: number | null;
}): OtpExpiry {
  const durationMs = (otpExpirySeconds ?? ESTIMATED_EXPIRY_SECONDS) * 1000;
  return {
    expiresAt: timestamp + durationMs,
    durationMs,
    isEstimate: otpExpirySeconds === null,
  };
}
