import {strToU8, zipSync} from 'fflate';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const MILLISECONDS_PER_DAY = 86_400_000;
const UNIX_EPOCH_SERIAL = 25569;

function buildCell(value, reference) {
  if (value instanceof Date) {
    return `<c r="${reference}" s="1"><v>${value / MILLISECONDS_PER_DAY + UNIX_EPOCH_SERIAL}</v></c>`;
  }
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function buildSheet(rows) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((value, columnIndex) =>
      buildCell(value, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Returns an xlsx file of `rowsBySheetName`. A cell is a number, a Date, or text without markup. */
export function buildWorkbook(rowsBySheetName) {
  const names = Object.keys(rowsBySheetName);
  const joinElements = buildElement =>
    names.map((name, index) => buildElement(name, index + 1)).join('');
  const parts = {
    '[Content_Types].xml':
      '<Types><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>',
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${joinElements((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${joinElements((_name, id) => `<Relationship Id="rId${id}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}<Relationship Id="rId0" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}"><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      names.map((name, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        buildSheet(rowsBySheetName[name]),
      ]),
    ),
  };
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), {level: 1}));
}
