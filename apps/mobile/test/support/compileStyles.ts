import { execSync } from 'node:child_process';

/** Jest's global setup: compiles the Tailwind classes as Metro does for a phone. */
export default function compileStyles(_globalConfig, { rootDir }) {
  process.env.NATIVE_CSS = execSync('npx tailwindcss --input global.css', {
    cwd: rootDir,
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
