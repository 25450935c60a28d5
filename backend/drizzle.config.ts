import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/db/tables',
  out: './src/db/migrations',
  casing: 'snake_case',
});
