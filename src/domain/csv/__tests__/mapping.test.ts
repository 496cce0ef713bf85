import { parseCsvTable } from '@dev/testing/csv';

import { matchHeader } from '../headers';
import { inferColumnMapping } from '../mapping';

test.each([
  ['English', 'Given Name,Surname,Mobile Phone Number,E-mail Address,Account Name'],
  ['Spanish', 'Nombre,Apellidos,Teléfono del trabajo,Dirección de correo electrónico,Empresa'],
  ['French', 'Prénom,Nom,Tél. mobile,Adresse e-mail,Nom de l’entreprise'],
  ['German', 'Vorname,Name,Telefon geschäftlich,E-Mail-Adresse,Firma'],
  ['Portuguese', 'Nome,Sobrenome,Número de telefone,Endereço de email,Nome da empresa'],
  ['Italian', 'Nome,Cognome,Numero di cellulare,Indirizzo posta elettronica,Società'],
  ['Hindi', 'पहला नाम,उपनाम,फोन नंबर,ई-मेल पता,कंपनी का नाम'],
  ['Chinese', '名,姓,手机号码,电子邮件地址,公司名称'],
  ['Japanese', '名,姓,携帯電話番号,メールアドレス,会社名'],
  ['Arabic', 'الاسم الاول,اسم العائلة,رقم الهاتف,البريد الإلكتروني,اسم الشركة'],
])('maps headers in %s', (_, header) => {
  const table = parseCsvTable(`${header}\nMaya,Alvarez,,,Northwind`);

  expect(inferColumnMapping(table)).toEqual(['firstName', 'lastName', 'phone', 'email', 'company']);
});

test.each([
  ['first_name', 'firstName'],
  ['Person - Name', 'fullName'],
  ['客户姓名', 'fullName'],
  ['Phone 2 - Value', 'phone'],
  ['Person - Email - Work', 'email'],
  ['Organization 1 - Name', 'company'],
  ['Mailing Address', 'address'],
  ['Mailing Zip/Postal Code', 'postalCode'],
  ['Business Country/Region', 'country'],
  ['DoNotCall', 'dnc'],
  ['Contact #', 'phone'],
  ['Customer #', null],
  ['Business Fax', null],
  ['Telefax', null],
  ["Assistant's Phone", null],
  ['Phone 1 - Label', null],
  ['Phonetic First Name', null],
  ['Contact owner', null],
  ['Email Opt Out', null],
])('maps the header %s to %s', (header, expectedField) => {
  expect(matchHeader(header)).toBe(expectedField);
});

test.each([
  ['Name,Contact\nMaya,415-555-0111', 'phone'],
  ['Name,Reach at\nMaya,maya@example.com', 'email'],
  ['Name,Fax\nMaya,415-555-0111', null],
  ['Name,Record ID\nMaya,4155550111', null],
  ['Name,Revenue\nMaya,2500000', null],
  ['Name,Latitude\nMaya,30.2671531', null],
  ['Name,Renewal\nMaya,2027-01-08', null],
])('maps the second column of %j by its values to %s', (text, expectedField) => {
  expect(inferColumnMapping(parseCsvTable(text))).toEqual(['fullName', expectedField]);
});

test('maps a customer column to the company if another column names the person', () => {
  const table = parseCsvTable('Customer,Contact\nNorthwind,Maya Alvarez');

  expect(inferColumnMapping(table)).toEqual(['company', 'fullName']);
});

test('keeps a full-name column beside a first-name column', () => {
  const table = parseCsvTable('First Name,Name\nMaya,Maya Alvarez');

  expect(inferColumnMapping(table)).toEqual(['firstName', 'fullName']);
});
