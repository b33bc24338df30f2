import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  casing: 'snake_case',
  schema: ['./database/schema/index.ts', './database/schema/backupState.ts'],
  out: './database/migrations',
});
