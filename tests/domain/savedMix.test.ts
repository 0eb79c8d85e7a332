import { normalizeMixName, validateMixName } from '@/domain/savedMix';

function validateInput(input: string, existingName = 'Existing') {
  const existingMix = { id: 'existing', name: existingName, createdAt: 0, sounds: [] };
  return validateMixName(normalizeMixName(input), [existingMix]);
}

test('a name is trimmed and its inner whitespace is collapsed', () => {
  expect(normalizeMixName('  Rainy \n\t night\u3000')).toBe('Rainy night');
});

test.each(['비 오는 밤', 'مطر', 'बारिश', '🌧️', "Robert'); DROP TABLE", '{{name}} <b>'])(
  'accepts %s',
  (input) => {
    expect(validateInput(input)).toBeNull();
  },
);

test.each(['', '   ', '\u200b', '\u3164'])('refuses %j as empty', (input) => {
  expect(validateInput(input)).toBe('nameEmpty');
});

describe.each(['a', '밤', '👨‍👩‍👧‍👦', 'e\u0301'])('a name that repeats %s', (character) => {
  test('may have 40 characters', () => {
    expect(validateInput(character.repeat(40))).toBeNull();
  });

  test('may not have 41 characters', () => {
    expect(validateInput(character.repeat(41))).toBe('nameTooLong');
  });
});

test('refuses one character with 100,000 combining marks', () => {
  expect(validateInput(`a${'\u0301'.repeat(100_000)}`)).toBe('nameTooLong');
});

test.each([
  ['RAINY  NIGHT ', 'Rainy night'],
  ['ДОЖДЬ', 'дождь'],
  ['STRASSE', 'Straße'],
  ['CAFE\u0301', 'café'],
])('refuses %j as a duplicate of %j', (input, existingName) => {
  expect(validateInput(input, existingName)).toBe('nameDuplicate');
});
