import { execFile } from 'node:child_process';

/** Runs an operator command against a test server's database. */
export function operator({ databaseUrl }, ...args) {
  return new Promise((resolve) => {
    const command = ['--import', 'tsx', 'backend/src/commands/operator.ts', ...args];
    execFile(
      process.execPath,
      command,
      { env: { ...process.env, DATABASE_URL: databaseUrl } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}
