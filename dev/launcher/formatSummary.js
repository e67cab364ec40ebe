import {DEMO_LOGINS, DEMO_PASSWORD} from '../demo/logins.js';

const LABEL_WIDTH = 24;

function formatRow(label, value) {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

function listLoginLines() {
  return [
    `Test logins (password: ${DEMO_PASSWORD})`,
    ...Object.values(DEMO_LOGINS).map(({description, email}) => formatRow(description, email)),
  ];
}

export function formatSummary({urlByName, hasDemoData}) {
  return [
    '',
    'Sunward is running. Press Ctrl+C to stop.',
    ...Object.entries(urlByName).map(([name, url]) => formatRow(name, url)),
    '',
    ...(hasDemoData
      ? listLoginLines()
      : ['The database has users of its own, so it has no demo data.']),
    '',
  ].join('\n');
}
