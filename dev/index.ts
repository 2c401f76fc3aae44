import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { LogBox } from 'react-native';

import { App } from '@/App';

import { createDevServices } from './createDevServices';
import { getDevHostname } from './hostname';
import { DEV_API_PORT } from './settings';

// Expo Go has neither remote push, which the app does not use, nor the app's own notification sounds.
LogBox.ignoreLogs(['expo-notifications']);

const services = createDevServices(`http://${getDevHostname()}:${DEV_API_PORT}`);

registerRootComponent(() => createElement(App, { services }));
