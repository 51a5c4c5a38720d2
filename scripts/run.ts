import { spawn } from 'node:child_process';

const quietExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command of the project's own. It prints to standard error, which leaves `npm pack --json` readable. */
export function run(command: string, options: { cwd?: string; env?: NodeJS.ProcessEnv } = {}): Promise<void> {
  const env = { ...process.env, ...quietExpo, ...options.env };
  const child = spawn(command, { shell: true, stdio: ['inherit', 2, 2], cwd: options.cwd, env });
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (code) => (code === 0 ? resolve() : reject(new Error(`Failed: ${command}`))));
  });
}
