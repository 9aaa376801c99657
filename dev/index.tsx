/** Entry point of the browser preview: the same app, with browser stand-ins for the device. */
import '../global.css';
import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { applyFontScale } from './preview/applyFontScale';
import { browserAdapters } from './preview/browserAdapters';

applyFontScale();
registerRootComponent(() => <App adapters={browserAdapters} />);
