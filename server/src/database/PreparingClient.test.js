import {expect, test} from 'vitest';
import {useTestServer} from '../../test/index.js';
import {MAX_STATEMENT_COUNT} from './PreparingClient.js';
import {queryRow, runTransaction} from './queries.js';

useTestServer();

// A transaction keeps its statements on one connection.
async function countPreparedStatements(transaction, text) {
  const {count} = await queryRow(
    'SELECT count(*) FROM pg_prepared_statements WHERE strpos(statement, $text) > 0',
    {bind: {text}, transaction},
  );
  return count;
}

function queryDouble(transaction, alias, value, options = {isPrepared: true}) {
  return queryRow(`SELECT 2 * $value AS ${alias}`, {bind: {value}, transaction, ...options});
}

test('prepares a repeated statement once, and runs it with each value', async () => {
  await runTransaction(async transaction => {
    expect(await queryDouble(transaction, 'repeated', 1)).toEqual({repeated: 2});
    expect(await queryDouble(transaction, 'repeated', 4)).toEqual({repeated: 8});
    expect(await countPreparedStatements(transaction, 'AS repeated')).toBe(1);
  });
});

test('prepares no statement by default', async () => {
  await runTransaction(async transaction => {
    await queryDouble(transaction, 'unmarked', 1, {});

    expect(await countPreparedStatements(transaction, 'AS unmarked')).toBe(0);
  });
});

test('runs a statement unprepared once its connection is at the limit', async () => {
  await runTransaction(async transaction => {
    for (let index = 0; index < MAX_STATEMENT_COUNT; index += 1) {
      await queryDouble(transaction, `filler${index}`, 1);
    }

    expect(await queryDouble(transaction, 'excess', 3)).toEqual({excess: 6});
    expect(await countPreparedStatements(transaction, 'AS excess')).toBe(0);
  });
});
