// It installs the loader that `import()` needs.
import 'expo';
// On loading, it starts SQLite in its worker. The app is a script of its own, so that the two load side by side.
import '@/platform/device';

void import('./register');
