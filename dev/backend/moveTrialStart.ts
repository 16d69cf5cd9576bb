import axios from 'axios';
import {
  ENTITLEMENTS_COLLECTION,
  TRIAL_DURATION_MS,
} from '../../src/domain/api/entitlement';
import type {EmulatorConfig} from './emulatorConfig';

/** Gives `uid` a trial that started at `trialStartedAt`, through the Firestore emulator's owner token. */
export async function moveTrialStart(
  {host, firestorePort, projectId}: EmulatorConfig,
  uid: string,
  trialStartedAt: number,
): Promise<void> {
  const fields = {
    tier: {stringValue: 'trial'},
    trialStartedAt: {integerValue: trialStartedAt},
    expiresAt: {integerValue: trialStartedAt + TRIAL_DURATION_MS},
    receiptId: {nullValue: null},
  };
  await axios.patch(
    `http://${host}:${firestorePort}/v1/projects/${projectId}/databases/(default)/documents/${ENTITLEMENTS_COLLECTION}/${uid}`,
    {fields},
    {headers: {Authorization: 'Bearer owner'}, timeout: 10_000},
  );
}
