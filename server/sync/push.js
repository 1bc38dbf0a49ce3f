import {randomUUID} from 'node:crypto';

import {
  COLLECTIONS,
  eraseIfDeleted,
  toLists,
} from '../../logic/sync/collections.js';
import {mergePush} from '../../logic/sync/merge.js';
import {refusal} from './checkRecords.js';
import {openLedger} from './ledger.js';

const FINGERPRINTS_KEPT = 16;

function putAsServer(ledger, record) {
  const stored = ledger.get('recovered', record.id)?.record;
  const {record: merged} = mergePush('recovered', stored, record, true);
  ledger.put('recovered', merged);
}

async function eraseRecovered(ledger, ids) {
  await ledger.load('recovered', ids);
  for (const id of ids) {
    const {record} = ledger.get('recovered', id);
    putAsServer(
      ledger,
      eraseIfDeleted('recovered', {...record, deleted: true}),
    );
  }
}

function refusalIfFull(ledger, collection, record, recovered) {
  const [full] =
    [
      [collection, record],
      ['recovered', recovered],
    ].find(([name, added]) => added && !ledger.hasRoomFor(name, added)) ?? [];
  return (
    full &&
    refusal(
      collection,
      record.id,
      'account_full',
      `An account holds at most ${COLLECTIONS[full].limit} records in ${full}.`,
    )
  );
}

/** Gives `{refused}`, `{repeated}` or `{erasedText}`. */
async function applyPush(ledger, {collection, record, fingerprint}, cursor) {
  const row = ledger.get(collection, record.id);
  const {fingerprints = [], recoveredIds = []} = row?.history ?? {};
  if (fingerprints.includes(fingerprint)) {
    return {};
  }
  const hasPulled = row?.position <= cursor;
  const merged = mergePush(collection, row?.record, record, hasPulled);
  if (!merged) {
    return {repeated: {collection, record: row.record}};
  }

  const recovered = merged.lost && {
    ...merged.lost,
    id: randomUUID(),
    deleted: false,
  };
  const refused = refusalIfFull(ledger, collection, merged.record, recovered);
  if (refused) {
    return {refused};
  }
  if (merged.erasesRecovered) {
    await eraseRecovered(ledger, recoveredIds.splice(0));
  }
  if (recovered) {
    putAsServer(ledger, recovered);
    recoveredIds.push(recovered.id);
  }
  ledger.put(collection, merged.record, {
    fingerprints: [...fingerprints, fingerprint]
      .filter(Boolean)
      .slice(-FINGERPRINTS_KEPT),
    recoveredIds,
  });
  const hadText = row && (collection !== 'marks' || row.record.noteText);
  return {erasedText: hadText && merged.record.deleted};
}

/** Stores the pushes in one transaction, and gives each one's outcome. */
export async function pushRecords(db, userId, pushes, {cursor, now, run}) {
  if (pushes.length === 0) {
    return [];
  }
  return db.transaction().execute(async (trx) => {
    const ledger = await openLedger(db, trx, userId, {now, run});
    for (const [collection, records] of Object.entries(toLists(pushes))) {
      await ledger.load(
        collection,
        records.map(({id}) => id),
      );
    }
    const outcomes = [];
    for (const push of pushes) {
      outcomes.push(await applyPush(ledger, push, cursor));
    }
    await ledger.save();
    return outcomes;
  });
}
