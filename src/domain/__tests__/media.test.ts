import fc from 'fast-check';

import { buildFileDraft, buildUrlDraft, parseWebUrl, sanitizeFileName } from '../media';

test.each([
  ['example.com/tour?id=1', 'https://example.com/tour?id=1'],
  [' HTTP://example.com ', 'http://example.com'],
  ['example.com:8443', 'https://example.com:8443'],
  ['https://münchen.example/straße', 'https://münchen.example/straße'],
])('parseWebUrl reads %j as %j', (text, expectedUrl) => {
  expect(parseWebUrl(text)).toBe(expectedUrl);
});

test.each([
  '',
  'https://',
  'two words.com',
  'javascript:void(0)',
  'file:///documents/quote.pdf',
  'ftp://example.com',
  'mailto:maya@example.com',
  'tel:512.555.0142',
  'https://bank.example@other.example',
  `https://example.com/${'a'.repeat(2000)}`,
])('parseWebUrl refuses case %#', (text) => {
  expect(parseWebUrl(text)).toBeNull();
});

test('a link without a title is named after its host', () => {
  expect(buildUrlDraft('id', 'https://example.com/tour', ' ').name).toBe('example.com');
});

test.each([
  ['IMAGE/JPEG', 'image', 'image/jpeg'],
  ['image/svg+xml', 'document', 'image/svg+xml'],
  ['video/webm;codecs=vp8', 'video', 'video/webm'],
  ['audio/mp4', 'audio', 'audio/mp4'],
  ['', 'document', 'application/octet-stream'],
])('a file of MIME type %j has the type %s', (mimeType, expectedType, expectedMimeType) => {
  const draft = buildFileDraft('id', { name: 'file', mimeType, sizeBytes: 1 });

  expect(draft).toMatchObject({ type: expectedType, mimeType: expectedMimeType });
});

test.each([
  ['Cotización 2027.pdf', 'Cotización 2027.pdf'],
  ['../quote\n.pdf', '_quote_.pdf'],
  ['..', 'file'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(59)}.pdf`],
])('sanitizeFileName handles case %#', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

test('a sanitized name is one path segment that fits a file system', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      const sanitizedName = sanitizeFileName(name);

      expect(sanitizedName).toMatch(/^[^./\\][^/\\]*$/);
      expect(Buffer.byteLength(sanitizedName)).toBeLessThan(255);
    }),
  );
});
