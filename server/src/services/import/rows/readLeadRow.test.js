import {describe, expect, test} from 'vitest';
import {readImportFile} from '../../../../test/readImportFile.js';

/** Resolves with the result of a file whose column `field` holds `values`. */
async function readColumn(field, values, {region = 'AU'} = {}) {
  const csv = ['Name,Email,Value', ...values.map(value => `Ann,ann@example.com,"${value}"`)].join(
    '\n',
  );
  const {rows, readingRules} = await readImportFile(csv, {
    region,
    columnMapping: ['fullName', 'email', field],
  });
  return {
    results: rows.map(row => (row.lead ? row.lead[field] : row.message)),
    rule: readingRules[0]?.rule,
  };
}

describe('values', () => {
  test.each([
    ['phone', '491570156', '+61491570156'],
    ['phone', '61491570156.0', '+61491570156'],
    ['phone', '491,570,156', '+61491570156'],
    ['phone', '0491570156, 0491570157', '+61491570156'],
    ['phone', "'+61491570156", '+61491570156'],
    ['phone', 'N/A', null],
    ['postcode', '0800', '0800'],
    ['postcode', '=""0800""', '0800'],
    ['status', 'ATTEMPTED_TO_CONTACT', 'contacted'],
    ['systemSizeKw', '6,6 kW', 6.6],
    ['systemSizeKw', '0,750', 0.75],
    ['systemSizeKw', '1.200,5', 1200.5],
  ])('reads the %s %s', async (field, value, expected) => {
    expect((await readColumn(field, [value])).results).toEqual([expected]);
  });

  test.each([
    ['phone', '6.14916E+10', 'scientific notation'],
    ['phone', '6,14916E+10', 'scientific notation'],
    ['phone', '14155552671', 'Start it with + and the country code'],
    ['status', 'Warm', 'Use one of New, Contacted'],
    ['systemSizeKw', '6600 W', 'Write a size in kW'],
    ['nextFollowUpAt', '30/02/2027', 'Write a date like 2027-03-15'],
    ['nextFollowUpAt', 'March 15', 'Write a date like 2027-03-15'],
    ['nextFollowUpAt', '15/03/2027 25:00', 'Write a time like 09:30'],
    ['nextFollowUpAt', '46461', 'saved this date as a number'],
  ])('fails the %s %s, naming the value and the fix', async (field, value, message) => {
    const [result] = (await readColumn(field, [value])).results;

    expect(result).toContain(`“${value}”`);
    expect(result).toContain(message);
  });

  test('reads a name written surname first', async () => {
    const {rows} = await readImportFile('Name,Email\n"Park, Ann",ann@example.com');

    expect(rows[0].lead).toMatchObject({firstName: 'Ann', lastName: 'Park'});
  });
});

describe('dates', () => {
  test.each([
    '2027-03-15',
    '15/3/27',
    '15.03.2027',
    '3/15/2027',
    '15-Mar-27',
    'Monday, March 15th, 2027',
    '20270315',
  ])('reads %s as 9 am in the organisation’s time zone', async value => {
    expect((await readColumn('nextFollowUpAt', [value])).results).toEqual([
      '2027-03-14T22:00:00.000Z',
    ]);
  });

  test.each([
    '2027-03-15 14:30',
    '15/03/2027 2:30 PM',
    '15 March 2027 at 2.30pm',
    '2027-03-15T03:30:00Z',
    '2027-03-15T14:30:00.000+11:00',
  ])('reads the time in %s', async value => {
    expect((await readColumn('nextFollowUpAt', [value])).results).toEqual([
      '2027-03-15T03:30:00.000Z',
    ]);
  });

  test('reads month names in the language of the region', async () => {
    const {results} = await readColumn('nextFollowUpAt', ['15. März 2027'], {region: 'DE'});

    expect(results).toEqual(['2027-03-14T22:00:00.000Z']);
  });
});

describe('ambiguous values', () => {
  test('follows the region when the column has no evidence', async () => {
    expect(await readColumn('nextFollowUpAt', ['03/04/2027'])).toEqual({
      results: ['2027-04-02T22:00:00.000Z'],
      rule: '“03/04/2027” is read day first, as is usual in Australia.',
    });
  });

  test('follows the evidence in the column over the region', async () => {
    expect(await readColumn('nextFollowUpAt', ['03/04/2027', '03/15/2027'])).toEqual({
      results: ['2027-03-03T22:00:00.000Z', '2027-03-14T22:00:00.000Z'],
      rule: '“03/04/2027” is read month first, like “03/15/2027” in row 3.',
    });
  });

  test('fails an ambiguous date in a column that has both orders', async () => {
    const {results} = await readColumn('nextFollowUpAt', [
      '03/04/2027',
      '03/15/2027',
      '15/03/2027',
    ]);

    expect(results[0]).toContain('mixes day-first and month-first dates');
  });

  test('reads 6,600 as a decimal in a column with decimal commas', async () => {
    expect((await readColumn('systemSizeKw', ['6,600', '13,2'])).results).toEqual([6.6, 13.2]);
  });
});
