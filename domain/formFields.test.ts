import {
  createOptionalField,
  createRequiredField,
  validateAmount,
  validateDistance,
  validateGroupedAmount,
  validateNote,
  validatePositiveDistance,
} from './formFields';

describe('validateAmount', () => {
  it.each([
    ['45,50', null],
    ['0.01', null],
    ['999999999.99', null],
    ['0', 'validation.amountInvalid'],
    ['0,00', 'validation.amountInvalid'],
    ['-5', 'validation.amountInvalid'],
    ['abc', 'validation.amountInvalid'],
    ['45.505', 'validation.amountDecimals'],
    ['1000000000', 'validation.tooLarge'],
  ])('for "%s" returns %s', (text, expectedErrorKey) => {
    expect(validateAmount(text)).toBe(expectedErrorKey);
  });
});

describe('validateGroupedAmount', () => {
  it.each([
    ['1,200', ',', null],
    ['1.200', '.', null],
    ['1.200.000', '.', null],
    ['1.200', ',', 'validation.amountDecimals'],
    ['0,200', ',', 'validation.amountDecimals'],
    ['1,000,000,000', ',', 'validation.tooLarge'],
  ])('for "%s" with the group separator "%s" returns %s', (text, groupSeparator, expected) => {
    expect(validateGroupedAmount(text, { groupSeparator })).toBe(expected);
  });
});

describe('validateDistance', () => {
  it.each([
    ['0', null],
    ['9,999,999', null],
    ['10,000,000', 'validation.tooLarge'],
    ['12.5', 'validation.wholeNumber'],
    ['-1', 'validation.wholeNumber'],
  ])('for "%s" returns %s', (text, expectedErrorKey) => {
    expect(validateDistance(text)).toBe(expectedErrorKey);
  });
});

describe('validatePositiveDistance', () => {
  it.each([
    ['1', null],
    ['0', 'validation.aboveZero'],
    ['abc', 'validation.wholeNumber'],
  ])('for "%s" returns %s', (text, expectedErrorKey) => {
    expect(validatePositiveDistance(text)).toBe(expectedErrorKey);
  });
});

describe('validateNote', () => {
  it.each([
    [2_000, null],
    [2_001, 'validation.noteTooLong'],
  ])('for %i characters returns %s', (characterCount, expectedErrorKey) => {
    expect(validateNote('a'.repeat(characterCount))).toBe(expectedErrorKey);
  });
});

describe('createOptionalField', () => {
  const field = createOptionalField(validateAmount);

  it('accepts blank text as empty', () => {
    expect(field.validateSync('  ')).toBe('');
  });

  it('reports the error key of the validator', () => {
    expect(() => field.validateSync('abc')).toThrow('validation.amountInvalid');
  });
});

describe('createRequiredField', () => {
  it('reports emptyErrorKey for blank text', () => {
    const field = createRequiredField(validateAmount, 'validation.amountRequired');

    expect(() => field.validateSync('  ')).toThrow('validation.amountRequired');
  });
});
