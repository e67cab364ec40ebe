import iconv from 'iconv-lite';
import {describe, expect, test} from 'vitest';
import {buildWorkbook} from '../../../test/buildWorkbook.js';
import {readImportFile} from '../../../test/readImportFile.js';

async function readLeads(content, options) {
  const {rows} = await readImportFile(content, options);
  return rows.map(row => row.lead ?? row.message);
}

describe('a file as people save it', () => {
  const CSV = 'Name,Phone,Company\nZoë O’Hara,0491570156,Café Soleil\n';

  test.each([
    ['a byte order mark', `\uFEFF${CSV}`],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['Windows line ends', CSV.replaceAll('\n', '\r\n')],
    ['mixed line ends', CSV.replace('Company\n', 'Company\r\n').concat('\nName,Phone,Company')],
    ['UTF-16', iconv.encode(CSV, 'utf16le', {addBOM: true})],
    ['Windows-1252', iconv.encode(CSV, 'win1252')],
    ['a title', `Home show leads\n\n${CSV.replaceAll(',', ';')}`],
    ['empty rows', CSV.replaceAll('\n', '\n\n,,\n')],
    ['padded capital headers', CSV.replace('Name,Phone', ' NAME , PHONE_NUMBER ')],
    ['a delimiter after each row', CSV.replace('Soleil', 'Soleil,')],
    ['a repeated header', `${CSV}Name,Phone,Company`],
  ])('reads a file with %s', async (_description, content) => {
    expect(await readLeads(content)).toMatchObject([
      {firstName: 'Zoë', lastName: 'O’Hara', phone: '+61491570156', company: 'Café Soleil'},
    ]);
  });

  test.each(['utf8', 'win1252'])('reads the only accent of a long %s file', async encoding => {
    const filler = `Tom,0491570157,${'Wants a quote for the house and the shed. '.repeat(100)}\n`;
    const csv = `Name,Phone,Notes\n${filler.repeat(100)}Zoë,0491570156,`;

    expect((await readLeads(iconv.encode(csv, encoding))).at(-1).firstName).toBe('Zoë');
  });

  test.each([
    ['PL', 'win1250', 'Małgorzata'],
    ['BG', 'win1251', 'Иван'],
    ['GR', 'win1253', 'Γιώργος'],
    ['TR', 'win1254', 'Ayşe'],
    ['IL', 'win1255', 'דוד'],
    ['AE', 'win1256', 'محمد'],
    ['LT', 'win1257', 'Eglė'],
    ['VN', 'win1258', 'Đông'],
    ['TH', 'win874', 'สมชาย'],
    ['JP', 'cp932', '太郎'],
    ['KR', 'cp949', '민준'],
    ['CN', 'gbk', '小明'],
    ['TW', 'big5', '志明'],
  ])('reads the code page that Excel uses in %s', async (region, encoding, firstName) => {
    const content = iconv.encode(`First name,Email\n${firstName},ann@example.com`, encoding);

    expect(await readLeads(content, {region})).toMatchObject([{firstName}]);
  });

  test('names the code page with a value by which to check it', async () => {
    const {readingRules} = await readImportFile(iconv.encode(CSV, 'win1252'));

    expect(readingRules).toEqual([
      {
        header: 'Name',
        rule: '“Zoë O’Hara” in row 2 is read as Windows-1252, as is usual in Australia. If its letters are wrong, save the file as “CSV UTF-8”.',
      },
    ]);
  });

  test('names no code page for UTF-8', async () => {
    expect((await readImportFile(CSV)).readingRules).toEqual([]);
  });

  test('reads full-width digits', async () => {
    const leads = await readLeads(
      'Name,Phone,Size,Follow up\nAnn,０４９１５７０１５６,６．６ｋＷ,２０２７／０３／１５',
    );

    expect(leads).toMatchObject([
      {phone: '+61491570156', systemSizeKw: 6.6, nextFollowUpAt: '2027-03-14T22:00:00.000Z'},
    ]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const {rows} = await readImportFile(
      'Leads\n\nName,Phone,Notes\nAnn,0491570156,"One\nTwo"\n\nBo,,',
    );

    expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
  });

  test('keeps the first lead of a file without a header', async () => {
    const leads = await readLeads('Ann,0491570156\nBo,0491570157', {
      columnMapping: ['fullName', 'phone'],
    });

    expect(leads).toMatchObject([{firstName: 'Ann'}, {firstName: 'Bo'}]);
  });

  test('fails a row whose unquoted comma shifts its values', async () => {
    const leads = await readLeads('Phone,Company,Name\n0491570156,Acme, Inc,Ann');

    expect(leads).toEqual([expect.stringContaining('4 values for 3 columns')]);
  });

  test.each([
    ['', 'This file is empty'],
    ['Name,Phone\n', 'This file has headings but no leads'],
    ['Name,Phone\n"Ann,0491570156\nBo,0491570157', 'Row 2 has a quotation mark'],
    ['Name,Roof\nAnn,Tin', 'Choose the column that holds the phone or the email'],
    ['%PDF-1.7 text', 'This is not a CSV or Excel (.xlsx) file'],
  ])('refuses %j with its cause', async (content, message) => {
    await expect(readImportFile(content)).rejects.toThrow(message);
  });
});

describe('exports of other products', () => {
  test.each([
    [
      'HubSpot',
      'Record ID,First Name,Last Name,Email,Phone Number,Contact owner,Associated Company\n101,Ann,Park,ann@example.com,+61 491 570 156,Mia Cole,Acme',
    ],
    [
      'Pipedrive',
      'Person - Name,Person - Organization,Person - Email - Work,Person - Phone - Work,Person - Phone - Mobile\nAnn Park,Acme,ann@example.com,,0491570156',
    ],
    [
      'Zoho',
      'Lead Owner,Company,First Name,Last Name,Lead Name,Email,Phone,Mobile,Email Opt Out\nMia Cole,Acme,Ann,Park,Ann Park,ann@example.com,,0491570156,false',
    ],
    [
      'Google Contacts',
      'First Name,Last Name,Organization Name,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value\nAnn,Park,Acme,* Work,ann@example.com,Mobile,0491 570 156',
    ],
  ])('maps the columns of %s', async (_product, content) => {
    expect(await readLeads(content)).toMatchObject([
      {
        firstName: 'Ann',
        lastName: 'Park',
        company: 'Acme',
        email: 'ann@example.com',
        phone: '+61491570156',
        notes: '',
      },
    ]);
  });

  test('keeps a second phone in the notes', async () => {
    const leads = await readLeads('Name,Mobile\nAnn,0491570156 ::: 0491570157');

    expect(leads).toMatchObject([{phone: '+61491570156', notes: 'Mobile: 0491570157'}]);
  });

  test('joins the parts of an address', async () => {
    const leads = await readLeads(
      'Name,Phone,Street,City,State\nAnn,0491570156,1 Bay St,Darwin,NT',
    );

    expect(leads).toMatchObject([{address: '1 Bay St, Darwin, NT'}]);
  });
});

describe('workbooks', () => {
  test('reads numeric phones and postcodes, and date cells in the organisation’s time zone', async () => {
    const workbook = buildWorkbook({
      Leads: [
        ['Name', 'Phone', 'Postcode', 'Follow up'],
        ['Ann', 491570156, 800, new Date('2027-03-15T14:30Z')],
      ],
    });

    expect(await readLeads(workbook)).toMatchObject([
      {phone: '+61491570156', postcode: '0800', nextFollowUpAt: '2027-03-15T03:30:00.000Z'},
    ]);
  });

  test('reads the sheet with leads and names the others', async () => {
    const workbook = buildWorkbook({
      Cover: [['Home show']],
      Leads: [
        ['Name', 'Phone'],
        ['Ann', '0491570156'],
      ],
    });

    expect(await readImportFile(workbook)).toMatchObject({
      sheetName: 'Leads',
      skippedSheets: ['Cover'],
    });
  });

  test('refuses a truncated workbook', async () => {
    const workbook = buildWorkbook({Leads: [['Name', 'Phone']]});

    await expect(readImportFile(workbook.subarray(0, -40))).rejects.toThrow(
      'This workbook is damaged',
    );
  });
});
