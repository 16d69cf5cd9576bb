import {isIpHost} from '../../links/isIpHost';
import {isShortenerHost} from '../../links/isShortenerHost';
import type {Finding, RiskSignal} from './riskSignal';

/** A link that does not name its destination: a shortened link or a raw IP address. */
export const hiddenDestinationSignal: RiskSignal = {
  points: 30,
  appliesToOtp: true,
  detect({webLinks}) {
    const findings: Finding[] = [];
    for (const {host, text} of webLinks) {
      if (isShortenerHost(host)) {
        findings.push({
          reason: 'shortened_link',
          evidence: text,
          riskyLink: text,
        });
      } else if (isIpHost(host)) {
        findings.push({reason: 'ip_link', evidence: text, riskyLink: text});
      }
    }
    return findings;
  },
};
