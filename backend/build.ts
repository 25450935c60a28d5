import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { index: 'src/index.ts', main: 'src/main.ts', operator: 'src/commands/operator.ts' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // Core is TypeScript source, so it is bundled in. Everything else comes from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@saleta/core'),
});
for (const folder of ['migrations', 'legal'])
  await cp(`src/db/${folder}`, `dist/${folder}`, { recursive: true });
