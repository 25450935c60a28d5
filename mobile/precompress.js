// Writes compressed twins of the web build's scripts and styles, which the server sends as they are.
const { readFileSync, readdirSync, writeFileSync } = require('node:fs');
const { brotliCompressSync, gzipSync } = require('node:zlib');

for (const name of readdirSync('dist', { recursive: true }).filter((file) =>
  /\.(js|css)$/.test(file),
)) {
  const bytes = readFileSync(`dist/${name}`);
  writeFileSync(`dist/${name}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`dist/${name}.br`, brotliCompressSync(bytes));
}
