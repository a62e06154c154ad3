import type { Command } from 'commander';

export function addRouteVerbs(_parent: Command): void {}
