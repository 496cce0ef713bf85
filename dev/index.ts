import '@expo/metro-runtime';
import './browserPolyfills';

import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';

registerRootComponent(DevApp);
