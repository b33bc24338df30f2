import { defineConfig } from '@playwright/test';
import { previewConfig } from '../../dev/automation/previewConfig';

export default defineConfig(previewConfig, { testDir: '.', workers: '100%' });
