import type { Command } from 'commander';

export function addTidesVerb(_parent: Command): void {}
