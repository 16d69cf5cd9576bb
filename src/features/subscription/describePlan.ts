import {
  countDaysLeft,
  getProvisionalEnd,
  getVerifiedTier,
} from '../../domain/entitlement/entitlement';
import type {Entitlement} from '../../services/entitlements/entitlementSchema';
import {formatDate} from '../../shared/format/time';
import {i18n} from '../../shared/i18n/i18n';

export type PlanStatus =
  | 'basic'
  | 'trial'
  | 'trialEnded'
  | 'pro'
  | 'proEnded'
  | 'pending'
  | 'provisional'
  | 'overdue'
  | 'rejected';

export interface PlanDescription {
  status: PlanStatus;
  title: string;
  detail: string;
}

function getPlanStatus(entitlement: Entitlement, now: number): PlanStatus {
  const {pendingPurchase, settledReceipt, verification} = entitlement;
  const tier = getVerifiedTier(entitlement, now);
  if (tier === 'pro') {
    return 'pro';
  }
  if (pendingPurchase !== null) {
    if (getProvisionalEnd(entitlement, now) === null) {
      return 'overdue';
    }
    return pendingPurchase.attemptCount === 0 ? 'pending' : 'provisional';
  }
  if (verification === 'failed') {
    return 'rejected';
  }
  if (tier === 'expired') {
    const hadOnlyTrial =
      entitlement.trialStartedAt !== null && !settledReceipt?.isAccepted;
    return hadOnlyTrial ? 'trialEnded' : 'proEnded';
  }
  return tier;
}

export function describePlan(
  entitlement: Entitlement,
  now: number,
): PlanDescription {
  const status = getPlanStatus(entitlement, now);
  const provisionalEnd =
    status === 'provisional' ? getProvisionalEnd(entitlement, now) : null;
  const endTime = provisionalEnd ?? entitlement.expiresAt ?? now;
  return {
    status,
    title: i18n.t(`subscription.plan.${status}.title`, {
      count: countDaysLeft(endTime, now),
    }),
    detail: i18n.t(`subscription.plan.${status}.detail`, {
      date: formatDate(endTime),
    }),
  };
}
