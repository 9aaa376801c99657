import './global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeAdapters } from './src/device/native/createNativeAdapters';

void preventAutoHideAsync();
const adapters = createNativeAdapters();

registerRootComponent(() => createElement(App, { adapters }));
