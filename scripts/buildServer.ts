import { execFileSync } from 'node:child_process';

export const SERVER_MANIFEST_ARGUMENTS = ['--manifest-path', 'server/Cargo.toml'];
export const DEBUG_SERVER_BINARY = 'server/target/debug/tallywood-server';
export const RELEASE_SERVER_BINARY = 'server/target/release/tallywood-server';

export function buildServer(profile: 'dev' | 'release'): void {
  execFileSync('cargo', ['build', '--locked', '--profile', profile, ...SERVER_MANIFEST_ARGUMENTS], {
    stdio: 'inherit',
  });
}
