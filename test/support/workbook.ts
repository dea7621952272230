import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const DAYS_BEFORE_1970 = 25_569;

const escaped = text =>
  text.replace(/[&<>"]/g, one => `&#${one.charCodeAt(0)};`);

function cellXml(value, address) {
  if (value instanceof Date) {
    const serial = value.getTime() / 86_400_000 + DAYS_BEFORE_1970;
    return `<c r="${address}" s="1"><v>${serial}</v></c>`;
  }
  if (typeof value === 'number') {
    return `<c r="${address}"><v>${value}</v></c>`;
  }
  return value
    ? `<c r="${address}" t="inlineStr"><is><t>${escaped(value)}</t></is></c>`
    : `<c r="${address}" s="0"/>`;
}

/** Rows of up to 26 texts, numbers and dates, as a sheet's XML. */
export const rowsXml = rows =>
  rows
    .map((values, row) => {
      const cells = values.map((value, at) =>
        cellXml(value, String.fromCharCode(65 + at) + (row + 1)),
      );
      return `<row r="${row + 1}">${cells.join('')}</row>`;
    })
    .join('');

/** The bytes of an .xlsx file. `sheets` gives each name its rows, or their XML. */
export function workbookOf(sheets, sharedText = '') {
  const all = Object.entries(sheets);
  const each = xml => all.map(([name], at) => xml(at + 1, name)).join('');
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook ${MAIN} xmlns:r="${RELATION}"><sheets>${each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each(id => `<Relationship Id="r${id}" Type="${RELATION}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
    ],
    [
      'xl/styles.xml',
      `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ],
    [
      'xl/sharedStrings.xml',
      `<sst ${MAIN}><si><t>${sharedText}</t></si></sst>`,
    ],
    ...all.map(([, rows], at) => [
      `xl/worksheets/sheet${at + 1}.xml`,
      `<worksheet ${MAIN}><sheetData>${Array.isArray(rows) ? rowsXml(rows) : rows}</sheetData></worksheet>`,
    ]),
  ];
  const files = parts.map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}
