import { parseCsvRows } from '../csv/rows';
import { findNumberColumns, normalizeNumberCells, suggestColumns } from '../dncImport';
import type { CountryCode } from '../phoneNumbers';

function readNumbers(text: string, country: CountryCode = 'US') {
  const columns = suggestColumns(findNumberColumns(parseCsvRows(text), country));
  const cells = columns.flatMap((column) => column.cells);
  return normalizeNumberCells(cells, country);
}

test.each([
  ['one number a line', '(512) 555-0142\r\n\r\n+1 415 555 0111\r\n'],
  ['area,number lines', '512,5550142\n415,5550111'],
  ['area,number lines with a header', 'Area code,Number\n512,555-0142\n(415), 5550111'],
  ['a mix of both line formats', '512,5550142\n4155550111'],
  ['full-width digits', '５１２,５５５０１４２\n４１５５５５０１１１'],
  ['one CSV column', 'Name;Phone;ZIP\nMaya;512.555.0142;78701\nLi;415-555-0111;94110'],
  ['two phone columns', 'Phone 1,Mobile\n5125550142,\n,4155550111'],
  ['a phone column beside a fax', 'Fax,Phone\n5125550199,5125550142\n5125550198,4155550111'],
  ['a phone column beside ten-digit ids', 'Id,Phone\n2000000001,5125550142\n2000000002,4155550111'],
  ['a numbered list', '101,5125550142\n102,4155550111'],
  ['a title above the header', 'Opt-outs\n\nName,Phone\nMaya,5125550142\nLi,4155550111'],
  ['two numbers in one cell', 'Name,Phone\nMaya,512-555-0142 ::: 415-555-0111'],
])('a file with %s is read', (_, text) => {
  expect(readNumbers(text)).toEqual({ phones: ['+15125550142', '+14155550111'], invalidCells: [] });
});

test.each([
  ['area,number lines', '030,1234567'],
  ['a postal code column', '10115,030 1234567'],
])('a German file with %s yields only the complete number', (_, text) => {
  expect(readNumbers(text, 'DE').phones).toEqual(['+49301234567']);
});

test.each(['555-0142', '1.41556E+10'])('%s is reported as invalid with its row', (text) => {
  expect(readNumbers(`5125550142\n\n${text}`).invalidCells).toEqual([{ rowNumber: 3, text }]);
});

test.each(['', 'Name,City\nMaya,Austin'])('the file %j has no number column', (text) => {
  expect(findNumberColumns(parseCsvRows(text), 'US')).toEqual([]);
});

test('an area,number line without its area code is reported', () => {
  expect(readNumbers('512,5550142\n,5550143\n415,5550111').invalidCells).toEqual([
    { rowNumber: 2, text: '5550143' },
  ]);
});
