import {
  applyChanges,
  diffTables,
  EMPTY_TABLE,
  findRecord,
  growTable,
  listRecords,
} from './recordTable';

const buildRecord = index => ({id: index.toString(16).padStart(8, '0'), index});
const putRecord = record => ({id: record.id, apply: () => record});

function buildTable(recordCount) {
  const records = Array.from({length: recordCount}, (_value, index) => buildRecord(index));
  return applyChanges(growTable(EMPTY_TABLE, recordCount, 4), records.map(putRecord));
}

test('finds every record after the table grows', () => {
  const table = growTable(buildTable(10), 100, 4);

  expect(
    listRecords(table)
      .map(({id}) => findRecord(table, id).index)
      .sort(),
  ).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test('copies only the bucket of a changed record', () => {
  const table = buildTable(32);

  const nextTable = applyChanges(table, [putRecord(buildRecord(5))]);

  expect(nextTable.filter((bucket, index) => bucket !== table[index])).toHaveLength(1);
});

test('returns the same table when a change has no effect', () => {
  const table = buildTable(8);

  expect(applyChanges(table, [{id: buildRecord(99).id, apply: () => undefined}])).toBe(table);
});

test('reports a replaced record as removed and added', () => {
  const table = buildTable(32);
  const editedRecord = {...buildRecord(5), index: -1};

  const {removedRecords, addedRecords} = diffTables(
    table,
    applyChanges(table, [putRecord(editedRecord)]),
  );

  expect([[...removedRecords], addedRecords]).toEqual([[buildRecord(5)], [editedRecord]]);
});
