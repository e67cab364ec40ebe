import {INTERRUPTED_MESSAGE} from '../../../server/src/services/import/endImport.js';
import {chooseImportFile, openImportExport} from '../../support/importActions.js';

const HOME_SHOW_CSV = [
  'Home show, Sydney',
  'Name;Company;Mobile;Email;Suburb;Postcode;Size;Follow up;Roof type',
  'Zoë Hartley;Hartley Orchards;0412 000 101;zoe@hartley.example;Orange;2800;13,2;03/04/2027;Tin',
  'Nguyen, Linh;;412000102;linh@nguyen.example;Darwin;0800;6,6;15/04/2027;Tile',
  'Patrick Doyle;Doyle Joinery;6.14916E+10;;Penrith;2750;30;;Tin',
  'Zoe Hartley;;+61 412 000 101;;Orange;2800;;;',
  'Amara Singh;;0412 000 103;amara@singh.example;Epping;2121;8,8;;Tile',
  'Ben Walsh;;;;Dural;2158;10;;',
].join('\n');

const LONG_NAMES_FILE = {
  name: 'northern-rivers-home-and-garden-show-stand-visitors-final.csv',
  content: [
    'Name,Company,Email,Preferred installation window as discussed at the stand',
    'Maximiliana Featherstonehaugh-Cholmondeley,Northern Rivers Macadamia Growers Cooperative,maximiliana.featherstonehaugh@northern-rivers.example,After the harvest',
  ].join('\n'),
};

async function openFileStep(app) {
  await openImportExport(app);
  await app.press('Import leads');
  await app.waitForText('Step 1 of 3');
}

async function openColumnsStep(app, {content = HOME_SHOW_CSV, name = 'Home show leads.csv'} = {}) {
  await openFileStep(app);
  await chooseImportFile(app, content, name);
  await app.waitForText('Match columns');
}

async function openReviewStep(app, file) {
  await openColumnsStep(app, file);
  await app.press('Continue');
  await app.waitForText('Step 3 of 3');
}

async function openReport(app) {
  await openReviewStep(app);
  await app.press('Import 6 rows');
  await app.waitForText('Import complete');
}

/** Shows the report of a job in a state that a real import passes too quickly, or never reaches. */
async function openJobState(app, jobValues) {
  const counts = {rowCount: 4820, createdCount: 2904, duplicateCount: 96, failedCount: 0};
  // Only the first request reaches the server, since reading a poll's reply fails once the page closes.
  let reply;
  async function fetchReply(route) {
    const response = await route.fetch();
    const job = {...(await response.json()), ...counts, rowErrors: [], duplicateRows: []};
    return {response, json: {...job, ...jobValues}};
  }
  await app.page.route(/\/lead-imports\/[\da-f-]{36}$/, async route => {
    reply ??= await fetchReply(route);
    await route.fulfill(reply);
  });
  await openReviewStep(app);
  await app.press('Import 6 rows');
  await app.waitForText(/3,000 of 4,820 rows/);
}

export const scenarios = [
  {
    name: 'import-home',
    async run(app) {
      await openImportExport(app);
      await app.waitForText('No recent imports');
    },
  },
  {
    name: 'import-offline',
    async run(app) {
      await app.setOffline(true);
      await openImportExport(app);
      await app.waitForText('No connection');
    },
  },
  {
    name: 'import-home-loading',
    async run(app) {
      app.proxy.addRule({fault: 'holdReply', method: 'GET', path: '/lead-imports'});
      await openImportExport(app);
      await app.getByRole('progressbar').scrollIntoViewIfNeeded();
    },
  },
  {name: 'import-file', run: openFileStep},
  {
    name: 'import-file-refused',
    async run(app) {
      await openFileStep(app);
      await chooseImportFile(app, 'Name,Phone\n"Ann Park,0491570156');
      await app.waitForText(/^Row 2 has a quotation mark/);
    },
  },
  {
    name: 'import-file-uploading',
    async run(app) {
      app.proxy.addRule({fault: 'holdReply', method: 'POST', path: '/lead-imports/preview'});
      await openFileStep(app);
      await chooseImportFile(app, LONG_NAMES_FILE.content, LONG_NAMES_FILE.name);
      await app.waitForText('Reading the file…');
    },
  },
  {name: 'import-columns', run: app => openColumnsStep(app)},
  {name: 'import-columns-long-names', run: app => openColumnsStep(app, LONG_NAMES_FILE)},
  {name: 'import-review', run: app => openReviewStep(app)},
  {
    name: 'import-review-long-names',
    async run(app) {
      await openReviewStep(app, LONG_NAMES_FILE);
      await app.getByText('Row 2').scrollIntoViewIfNeeded();
    },
  },
  {name: 'import-report', run: openReport},
  {
    name: 'import-report-error',
    async run(app) {
      app.proxy.addRule({fault: 'serverError', method: 'GET', path: /^\/lead-imports\/./});
      await openReviewStep(app);
      await app.press('Import 6 rows');
      await app.waitForText('Could not load this import');
    },
  },
  {
    name: 'import-recent',
    async run(app) {
      await openReport(app);
      await app.press('Done');
      await app.getByText(/2 rows failed/).scrollIntoViewIfNeeded();
    },
  },
  {name: 'import-running', run: app => openJobState(app, {status: 'running'})},
  {
    name: 'import-stopped',
    run: app => openJobState(app, {status: 'failed', failureMessage: INTERRUPTED_MESSAGE}),
  },
].map(scenario => ({...scenario, login: 'manager'}));
