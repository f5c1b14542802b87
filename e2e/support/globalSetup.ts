import { execSync } from 'node:child_process';

export default function buildApp() {
  execSync('npm run -s build:web', { stdio: 'inherit' });
}
