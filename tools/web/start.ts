import { DIST } from './project';
import { serveCommand } from './server';
import { buildWeb, isBuildCurrent } from './web-build';

void serveCommand(DIST, () => {
  if (!isBuildCurrent()) buildWeb();
});
