import { expect, test } from 'vitest';
import { formatPhone, parsePhone } from '../src/brazil/phone';
import { maskPixKey, parsePixKey } from '../src/brazil/pix';
import { formatTaxId } from '../src/brazil/tax-id';

test.each([
  '(11) 91234-5678',
  '11912345678',
  '+55 11 9 1234 5678',
  '011 91234.5678',
  '0 21 11 91234-5678',
  '5511912345678',
  '\u202a+55 11 91234‑5678\u202c',
])('%s is one phone number', (typed) => {
  expect(parsePhone(typed)).toBe('+5511912345678');
});

test('area code 55 is not taken for the country code', () => {
  expect(
    ['55 99123-4567', '(55) 3222-1234'].map((typed) => formatPhone(parsePhone(typed))),
  ).toEqual(['(55) 99123-4567', '(55) 3222-1234']);
});

test.each(['91234-5678', '(10) 91234-5678', '+1 415 555 0100', '11 81234-5678'])(
  '%s is not a phone number',
  (typed) => {
    expect(parsePhone(typed)).toBeNull();
  },
);

test.each([
  ['cpf', ' 529.982.247-25 ', '52998224725', '•••.982.•••-25'],
  ['cnpj', '11.222.333/0001-81', '11222333000181', '11.•••.•••/••••-81'],
  ['cnpj', '12.abc.345/01de-35', '12ABC34501DE35', '12.•••.•••/••••-35'],
  ['email', ' Ana@Example.com', 'ana@example.com', 'a•••@example.com'],
  ['phone', '(11) 91234-5678', '+5511912345678', '(11) •••••-5678'],
  [
    'random',
    '123E4567E89B42D3A456426614174000',
    '123e4567-e89b-42d3-a456-426614174000',
    '123e••••4000',
  ],
])('a %s Pix key typed as %j', (kind, typed, key, masked) => {
  expect([parsePixKey(kind, typed), maskPixKey(kind, key)]).toEqual([key, masked]);
});

test.each([
  ['cpf', '529.982.247-26'],
  ['cpf', '111.111.111-11'],
  ['cpf', 'x52998224725'],
  ['cpf', '11.222.333/0001-81'],
  ['cnpj', '12.ABC.345/01DE-36'],
  ['email', 'ana@'],
  ['random', '1234'],
])('%s %j is refused', (kind, typed) => {
  expect(parsePixKey(kind, typed)).toBeNull();
});

test('tax ids are shown with their punctuation', () => {
  expect(['52998224725', '12ABC34501DE35'].map(formatTaxId)).toEqual([
    '529.982.247-25',
    '12.ABC.345/01DE-35',
  ]);
});
