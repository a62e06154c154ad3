import type { Command } from 'commander';

export function addAisVerb(_parent: Command): void {}
