// Imported for what they do on loading: SQLite starts, and Android learns how to draw widgets with the app closed.
import '@/platform/device';
import '@/platform/widgets';
import { registerRootComponent } from 'expo';
import { App } from '@/shell/app';

registerRootComponent(App);
