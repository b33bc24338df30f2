import { defineConfig } from '@playwright/test';
import { previewConfig } from '../automation/previewConfig';

export default defineConfig(previewConfig, {
  testDir: '.',
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'spanish', use: { locale: 'es-ES' } },
    { name: 'small', use: { locale: 'es-ES', viewport: { width: 320, height: 568 } } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
  ],
});
