#!/usr/bin/env node
import { join } from 'node:path';
import { serveCommand } from './server';

// The `food-cost-tracker` command. It is packed as bin/food-cost-tracker.js, beside dist/.
void serveCommand(join(__dirname, '../dist'));
