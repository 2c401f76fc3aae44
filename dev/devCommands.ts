import { lowerCase, upperFirst } from 'es-toolkit';
import { DevSettings } from 'react-native';

/** Adds `commands` to React Native's developer menu, and to the debugger's console as the global `tallywood`. */
export function registerDevCommands(commands: Record<string, () => unknown>): void {
  for (const [name, command] of Object.entries(commands)) {
    DevSettings.addMenuItem(upperFirst(lowerCase(name)), command);
  }
  Object.assign(globalThis, { tallywood: commands });
}
