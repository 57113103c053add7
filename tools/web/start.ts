import { offerBarcodeList } from '../data/prepare';
import { DIST } from './project';
import { serveCommand } from './server';
import { buildWeb } from './web-build';

void serveCommand(DIST, async () => {
  await offerBarcodeList();
  await buildWeb({ onlyIfStale: true });
});
