import { registerRootComponent } from 'expo';

import { App } from './App';
import { host as widgetHost } from './src/services/widgets/host';

registerRootComponent(App);
widgetHost.register();
