import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getApiUrl } from '@/services/apiUrl';
import { createDeviceServices } from '@/services/deviceServices';
import { registerServiceWorker } from '@/services/serviceWorker';

const services = createDeviceServices(getApiUrl());

registerRootComponent(() => createElement(App, { services }));
registerServiceWorker();
