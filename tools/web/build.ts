import { buildWeb } from './web-build';

void buildWeb({ onlyIfStale: false });
