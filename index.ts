import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { deviceGateways } from '@/gateways/device';

registerRootComponent(() => createElement(AppRoot, { gateways: deviceGateways }));
