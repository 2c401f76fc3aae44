import { CODE_SCHEMA, EMAIL_SCHEMA, NEW_PASSWORD_SCHEMA } from './credentials';

test.each([
  'h.hartley@school.example',
  '  h.hartley@school.example\n',
  '\u200Bh.hartley@school.example\u00A0',
  'Hannah Hartley <h.hartley@school.example>',
  '"Hartley, Hannah" <h.hartley@school.example>;',
  'mailto:h.hartley@school.example',
])('the email %j is read as the bare address', (text) => {
  expect(EMAIL_SCHEMA.validateSync(text)).toBe('h.hartley@school.example');
});

test.each(['hartley', 'hartley@school', 'a@school..org', 'a@school.org, b@school.org', 'A <a@x.org>; B <b@x.org>'])(
  'the email %j is refused with an example',
  (text) => {
    expect(() => EMAIL_SCHEMA.validateSync(text)).toThrow('like name@school.org');
  },
);

test.each([
  'K7M2QX9A',
  ' k7m2 qx9a ',
  'K7M2-QX9A',
  'https://points.school.example/invite/K7M2QX9A',
  'https://points.school.example/reset-password?email=a%40school.org&code=K7M2QX9A',
])('the code %j is read as K7M2QX9A', (text) => {
  expect(CODE_SCHEMA.validateSync(text)).toBe('K7M2QX9A');
});

test('a short code is refused with the expected length', () => {
  expect(() => CODE_SCHEMA.validateSync('K7M2')).toThrow('8 letters and numbers');
});

test('a password keeps its surrounding spaces', () => {
  expect(NEW_PASSWORD_SCHEMA.validateSync(' oak tree ')).toBe(' oak tree ');
});

test('the minimum password length counts graphemes', () => {
  expect(() => NEW_PASSWORD_SCHEMA.validateSync('🦊'.repeat(7))).toThrow('at least 8');
});

test('the maximum password length counts bytes', () => {
  expect(NEW_PASSWORD_SCHEMA.isValidSync('a'.repeat(71))).toBe(true);
  expect(NEW_PASSWORD_SCHEMA.isValidSync('é'.repeat(36))).toBe(false);
});
