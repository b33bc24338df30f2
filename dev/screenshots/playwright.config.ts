import { defineConfig } from '@playwright/test';
import { previewConfig } from '../automation/previewConfig';

export default defineConfig(previewConfig, {
  testDir: '.',
  projects: [
    { name: 'english' },
    { name: 'spanish', use: { locale: 'es-ES' } },
    { name: 'tablet' },
    { name: 'large-text', use: { isMobile: true } },
  ],
});
