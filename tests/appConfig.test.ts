import { execFileSync } from 'node:child_process';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

interface ResolvedConfig {
  locales: Record<'en' | 'es', { ios: Record<string, string> }>;
  plugins: unknown[];
  _internal: {
    modResults: { android: { manifest: AndroidManifest }; ios: { infoPlist: InfoPlist } };
  };
}

/** Runs every config plugin. Permissions that Gradle merges in from libraries are not included. */
function resolveConfig(): ResolvedConfig {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ];
  const output = execFileSync(process.execPath, cliArguments, { encoding: 'utf8' });
  return JSON.parse(output) as ResolvedConfig;
}

const config = resolveConfig();
const { manifest } = config._internal.modResults.android.manifest;
// expo-dev-client adds this key, and removes it from a release build.
const { NSLocalNetworkUsageDescription, ...infoPlist } = config._internal.modResults.ios.infoPlist;
const usageDescriptions = Object.fromEntries(
  Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
);

function listPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

it('requests only the expected Android permissions', () => {
  expect(listPermissions({ isBlocked: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('blocks the unused Android permissions of dependencies', () => {
  expect(listPermissions({ isBlocked: true })).toEqual([
    'ACCESS_NOTIFICATION_POLICY',
    'ACCESS_WIFI_STATE',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

it('applies the backup rules to every Android version', () => {
  expect(manifest.application?.[0]?.$).toMatchObject({
    'android:allowBackup': 'true',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
    'android:fullBackupContent': '@xml/backup_rules',
  });
});

it('passes the snapshot directory to the backup rules', () => {
  expect(config.plugins).toContainEqual([
    './plugins/withBackupRules.ts',
    { directory: 'snapshot' },
  ]);
});

it.each([
  'colorMode',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'grammaticalGender',
  'layoutDirection',
  'locale',
  'mcc',
  'mnc',
  'navigation',
  'touchscreen',
  'uiMode',
])('keeps the Android activity after a change of %s', (change) => {
  const mainActivity = manifest.application?.[0]?.activity?.[0];
  expect(mainActivity?.$['android:configChanges']?.split('|')).toContain(change);
});

it('declares only the expected iOS usage descriptions', () => {
  expect(usageDescriptions).toEqual({
    NSCameraUsageDescription:
      'Leeway uses the camera to photograph your cars, documents and receipts.',
    NSPhotoLibraryUsageDescription:
      'Leeway adds the photos you choose to your cars, documents and receipts.',
    NSPhotoLibraryAddUsageDescription:
      'Leeway saves a document or receipt to your photos when you choose Save Image.',
    NSLocationWhenInUseUsageDescription:
      'Leeway uses your location to show how far away fuel stations are. It never leaves this phone.',
    NSMotionUsageDescription:
      'Leeway does not use your motion activity, and works the same without it.',
  });
});

it('translates every iOS usage description into Spanish', () => {
  expect(Object.keys(config.locales.es.ios).sort()).toEqual(Object.keys(usageDescriptions).sort());
});

describe('incoming files', () => {
  const mainActivity = manifest.application?.[0]?.activity?.[0];

  function listFilterData(action: string): Record<string, string | undefined>[] {
    return (mainActivity?.['intent-filter'] ?? [])
      .filter(
        (filter) => filter.action?.[0]?.$['android:name'] === `android.intent.action.${action}`,
      )
      .flatMap(({ data = [] }) => data.map(({ $: attributes }) => attributes))
      .filter((attributes) => 'android:mimeType' in attributes);
  }

  it.each(['VIEW', 'SEND'])('accepts files, and no text or link, through %s', (action) => {
    expect(listFilterData(action).map((attributes) => attributes['android:mimeType'])).toEqual([
      'application/pdf',
      'image/*',
      'application/zip',
      'application/x-zip-compressed',
      'text/csv',
      'text/comma-separated-values',
      'application/csv',
      'application/vnd.ms-excel',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    ]);
  });

  it('accepts only content URIs through VIEW', () => {
    const schemes = listFilterData('VIEW').map((attributes) => attributes['android:scheme']);
    expect(new Set(schemes)).toEqual(new Set(['content']));
  });

  it('delivers an intent to the running activity', () => {
    expect(mainActivity?.$['android:launchMode']).toBe('singleTask');
  });

  it('gives expo-sharing the scheme with which it reports a share', () => {
    expect(config._internal.modResults.android).toHaveProperty(
      'strings.resources.string',
      expect.arrayContaining([
        { $: { name: 'share_into_scheme', translatable: 'false' }, _: 'leeway' },
      ]),
    );
  });

  it('receives copies of the supported types on iOS, without owning them', () => {
    expect(infoPlist).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [
            'com.adobe.pdf',
            'public.image',
            'public.zip-archive',
            'public.comma-separated-values-text',
            'org.openxmlformats.spreadsheetml.sheet',
          ],
        },
      ],
    });
  });
});
