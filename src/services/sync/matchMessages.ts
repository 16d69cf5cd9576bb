import type {LocalHeader} from '../../database/syncRepository';
import type {StoreHeader, StoreTable} from '../../native/NativeTextwardSms';
import {getStorableBody} from './getStorableBody';
import {getDirection, type SourceMessage} from './sourceMessage';

export interface Match {
  header: StoreHeader;
  local: LocalHeader;
}

function isSameRow(table: StoreTable, header: StoreHeader, local: LocalHeader) {
  return (
    header.date === local.timestamp &&
    getDirection(header) === local.direction &&
    Number(header.isDownloadPending) === local.isDownloadPending &&
    (table === 'mms' || (header.address ?? '') === local.address)
  );
}

/**
 * Pairs rows by id, without their text. A date is unsettled when a row of either
 * side has no partner, or when several rows share it: its ids may have been reused
 * or exchanged, so all of its rows are left for `matchByContent`. `headers` must
 * be ordered by date.
 */
export function matchById(
  table: StoreTable,
  headers: StoreHeader[],
  localHeaders: LocalHeader[],
) {
  const localsBySystemId = new Map(
    localHeaders.map(local => [local.systemId, local]),
  );
  const unmatchedLocals = new Set(localHeaders);
  const unsettledDates = new Set<number>();
  const matches: Match[] = [];
  let previousDate: number | null = null;
  for (const header of headers) {
    const local = localsBySystemId.get(header.id);
    if (
      header.date !== previousDate &&
      local &&
      isSameRow(table, header, local)
    ) {
      matches.push({header, local});
      unmatchedLocals.delete(local);
    } else {
      unsettledDates.add(header.date);
    }
    previousDate = header.date;
  }
  unmatchedLocals.forEach(local => unsettledDates.add(local.timestamp));
  return {
    matches: matches.filter(({header}) => !unsettledDates.has(header.date)),
    unsettledHeaders: headers.filter(header => unsettledDates.has(header.date)),
    unsettledLocals: localHeaders.filter(local =>
      unsettledDates.has(local.timestamp),
    ),
  };
}

/** The alternative to `matchById` that trusts no id. */
export const leaveUnsettled: typeof matchById = (
  _table,
  headers,
  localHeaders,
) => ({
  matches: [],
  unsettledHeaders: headers,
  unsettledLocals: localHeaders,
});

/** Pairs rows on date, direction, address and body. Identical messages keep their ids where they can. */
export function matchByContent(
  sources: SourceMessage[],
  localHeaders: LocalHeader[],
  localBodies: Map<number, string>,
) {
  const candidatesByKey = new Map<string, LocalHeader[]>();
  for (const local of localHeaders) {
    const {timestamp, direction, address} = local;
    const body = localBodies.get(local.id);
    const key = JSON.stringify([timestamp, direction, address, body]);
    const candidates = candidatesByKey.get(key) ?? [];
    candidates.push(local);
    candidatesByKey.set(key, candidates);
  }
  const matches: Match[] = [];

  function claimCandidate(
    {header, content}: SourceMessage,
    requiresSameId: boolean,
  ): boolean {
    const candidates =
      candidatesByKey.get(
        JSON.stringify([
          header.date,
          getDirection(header),
          content.address ?? '',
          getStorableBody(content.body),
        ]),
      ) ?? [];
    const local = candidates.find(
      candidate => !requiresSameId || candidate.systemId === header.id,
    );
    if (local) {
      candidates.splice(candidates.indexOf(local), 1);
      matches.push({header, local});
    }
    return local !== undefined;
  }

  const newSources =
    localHeaders.length === 0
      ? sources
      : sources
          .filter(source => !claimCandidate(source, true))
          .filter(source => !claimCandidate(source, false));
  return {matches, newSources, orphans: [...candidatesByKey.values()].flat()};
}
