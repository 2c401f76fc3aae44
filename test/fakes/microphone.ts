export function createFakeMicrophone() {
  return {};
}
