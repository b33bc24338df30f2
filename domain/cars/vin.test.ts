import { decodeVin, isVin } from './vin';
import { MAKES_BY_CODE } from './vinTables';

const CURRENT_YEAR = 2027;

describe('isVin', () => {
  it.each(['WVWZZZAWZMU000001', 'wvw zzz awz mu000001'])('accepts "%s"', (text) => {
    expect(isVin(text)).toBe(true);
  });

  it.each([
    ['16 characters', 'WVWZZZAWZMU00001'],
    ['18 characters', 'WVWZZZAWZMU0000001'],
    ['the letter I', 'WVWZZZAWZMU00000I'],
    ['the letter O', 'WVWZZZAWZMUO00001'],
    ['the letter Q', 'WVWZZZAWZMQ000001'],
  ])('rejects %s', (_description, text) => {
    expect(isVin(text)).toBe(false);
  });
});

describe('decodeVin', () => {
  it('decodes lower case with spaces', () => {
    expect(decodeVin('wvw zzz awz mu000001', CURRENT_YEAR)).toEqual({
      make: 'Volkswagen',
      model: 'Polo',
      year: 2021,
    });
  });

  it.each(['XXXZZZAWZMU000001', 'WVWZZZ'])('decodes nothing from "%s"', (text) => {
    expect(decodeVin(text, CURRENT_YEAR)).toEqual({ make: null, model: null, year: null });
  });

  it.each([
    ['VSSZZZKJZNR000001', 'SEAT'],
    ['VSSZZZKMZNR000001', 'Cupra'],
    ['1C6RR7AA0LS000001', 'Ram'],
    ['1C6HJTAA0LL000001', 'Jeep'],
    ['1C4RDJAA0LC000001', 'Dodge'],
    ['2C4RC1BA0LR000001', 'Chrysler'],
    ['2C3HD46A02H000001', 'Chrysler'],
    ['KMHG34JA0JU000001', 'Genesis'],
    ['5XYZUDLA0JG000001', 'Hyundai'],
    ['5XYP3DHA0LG000001', 'Kia'],
    ['JN1EV7AA0LM000001', 'Infiniti'],
    ['JN8AT2MA0LW000001', 'Nissan'],
    ['JN8AZ2NA0L9000001', null],
  ])('resolves the shared manufacturer code of %s to %s', (vin, expectedMake) => {
    expect(decodeVin(vin, CURRENT_YEAR).make).toBe(expectedMake);
  });

  it.each(['KL1', 'KL7', 'KL8'])('decodes the Korean code %s as Chevrolet', (code) => {
    expect(decodeVin(`${code}CJLSA0LB000001`, CURRENT_YEAR).make).toBe('Chevrolet');
  });

  it('reads the year of a US code that starts with 7', () => {
    expect(decodeVin('7FARW2HA0LE000001', CURRENT_YEAR).year).toBe(2020);
  });

  it.each([
    ['a digit', 1992, '1FAAA11A0NA000001'],
    ['a letter', 2022, '1FAAA1AA0NA000001'],
  ])(
    'reads North American year N with %s at position 7 as %i',
    (_description, expectedYear, vin) => {
      expect(decodeVin(vin, CURRENT_YEAR).year).toBe(expectedYear);
    },
  );

  it.each(['WVW', 'WAU', 'VSS', 'TMB', 'WP0', 'W0L', 'KMH', 'KNA', 'YV1', 'SAL', 'LRW'])(
    'reads the year of %s from position 10',
    (code) => {
      expect(decodeVin(`${code}ZZZ11ZLA000001`, CURRENT_YEAR).year).toBe(2020);
    },
  );

  it.each([
    ['W', 2028],
    ['X', 1999],
  ])(
    'reads year character %s as %i, the latest year not after next year',
    (character, expected) => {
      expect(decodeVin(`WVWZZZ11Z${character}A000001`, CURRENT_YEAR).year).toBe(expected);
    },
  );

  it('reads the year of Ford of Europe from position 11', () => {
    expect(decodeVin('WF0AXXGAAAJA00001', CURRENT_YEAR).year).toBe(2018);
  });

  it.each(['WDD', 'W1K', 'VF1', 'UU1', 'WBA', 'WMW', 'SB1', 'ZFA', 'SJN', 'VF3'])(
    'gives no year for %s, which does not encode one',
    (code) => {
      expect(decodeVin(`${code}ZZZ11ZLA000001`, CURRENT_YEAR).year).toBeNull();
    },
  );

  it.each(['0', 'U', 'Z'])('gives no year for the unassigned character %s', (character) => {
    expect(decodeVin(`WVWZZZ11Z${character}A000001`, CURRENT_YEAR).year).toBeNull();
  });

  it.each([
    ['5YJ3E1EA0LF000001', 'Model 3'],
    ['XP7YGCEK0PB000001', 'Model Y'],
    ['TMBAA7NX0MY000001', 'Octavia'],
  ])('decodes the model of %s as %s', (vin, expectedModel) => {
    expect(decodeVin(vin, CURRENT_YEAR).model).toBe(expectedModel);
  });

  it.each([
    ['GB', 'Vauxhall'],
    ['IE', 'Opel'],
  ])('decodes an Opel code in country %s as %s', (countryCode, expectedMake) => {
    expect(decodeVin('W0VZZZ11ZLA000001', CURRENT_YEAR, countryCode)).toMatchObject({
      make: expectedMake,
      year: 2020,
    });
  });

  it('gives no model for a VW group code that several models share', () => {
    expect(decodeVin('VSSZZZKJZNR000001', CURRENT_YEAR).model).toBeNull();
  });
});

describe('MAKES_BY_CODE', () => {
  it('holds only codes that can start a VIN', () => {
    const codes = [...MAKES_BY_CODE.keys()];

    expect(codes.filter((code) => !isVin(`${code}ZZZ11ZLA000001`))).toEqual([]);
  });
});
