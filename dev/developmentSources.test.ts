import { listDevelopmentSources } from './developmentSources';

it.each(['/dev/fakes/fakeSystem.ts', '/tests/support/records.ts', '/domain/vin.test.ts'])(
  'reports %s',
  (source) => {
    expect(listDevelopmentSources(['/index.ts', source])).toEqual([source]);
  },
);

it.each(['/services/device/deviceSystem.ts', '/node_modules/library/dev/index.js'])(
  'allows %s',
  (source) => {
    expect(listDevelopmentSources(['/index.ts', source])).toEqual([]);
  },
);

it('throws on paths that are not relative to the repository root', () => {
  expect(() => listDevelopmentSources(['/home/leeway/index.ts'])).toThrow(
    'Unrecognized source map',
  );
});
