import type {NewMessage} from '../../database/syncRepository';
import {normalizeAddress} from '../../domain/address/normalizeAddress';
import {RULES_VERSION} from '../../domain/classifyMessageLocally';
import type {Verdict} from '../../domain/verdict';
import type {StoreTable} from '../../native/NativeTextwardSms';
import type {ServiceContext} from '../serviceContext';
import {createLocalClassifier} from './createLocalClassifier';
import {getStorableBody} from './getStorableBody';
import {getDirection, type SourceMessage} from './sourceMessage';
import {toStoreState} from './storeState';

const UNSCORED_VERDICT: Verdict = {
  category: 'safe',
  riskScore: 0,
  reasons: [],
  reasonEvidence: {},
  riskyLinks: [],
  otpCode: null,
  otpExpirySeconds: null,
  otpPurpose: null,
  doNotShare: false,
};

/** Gives each new message its thread and its local verdict. */
export function createMessageBuilder(context: ServiceContext) {
  const {device} = context;
  const normalizedAddresses = new Map<string, string>();
  const clearAddressCache = () => normalizedAddresses.clear();
  // A national number is normalized in the device's region, which can change.
  device.store.subscribe(clearAddressCache);

  function getNormalizedAddress(address: string): string {
    let normalized = normalizedAddresses.get(address);
    if (normalized === undefined) {
      normalized = normalizeAddress(
        address,
        device.store.getState().regionCode,
      );
      normalizedAddresses.set(address, normalized);
    }
    return normalized;
  }

  function getGroupMembers(participants: string[]): string[] {
    if (participants.length < 2) {
      return [];
    }
    const members = [...new Set(participants.map(getNormalizedAddress))].sort();
    return members.length < 2 ? [] : members;
  }

  async function buildMessages(
    table: StoreTable,
    sources: SourceMessage[],
  ): Promise<NewMessage[]> {
    if (sources.length === 0) {
      return [];
    }
    const classifyMessage = await createLocalClassifier(
      context,
      sources.map(({content}) => getNormalizedAddress(content.address ?? '')),
    );
    return sources.map(({header, content, isStored}) => {
      const address = content.address ?? '';
      const body = getStorableBody(content.body);
      const normalizedAddress = getNormalizedAddress(address);
      const participants = getGroupMembers(content.participants);
      const direction = getDirection(header);
      return {
        state: toStoreState(header, isStored),
        verdict:
          direction === 'in'
            ? classifyMessage({body, address, normalizedAddress})
            : UNSCORED_VERDICT,
        rulesVersion: RULES_VERSION,
        threadId: participants.join(',') || normalizedAddress,
        participants,
        isMms: table === 'mms',
        timestamp: header.date,
        direction,
        address,
        normalizedAddress,
        attachmentCount: content.attachmentCount,
        subscriptionId: content.subscriptionId,
        body,
      };
    });
  }

  return {buildMessages, clearAddressCache};
}
