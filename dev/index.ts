import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { createDevServices } from './createDevServices';
import { getDevHostname } from './hostname';
import { DEV_API_PORT } from './settings';

const services = createDevServices(`http://${getDevHostname()}:${DEV_API_PORT}`);

registerRootComponent(() => createElement(App, { services }));
