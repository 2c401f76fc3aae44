export function createFakeSoundPlayer() {
  return {};
}
