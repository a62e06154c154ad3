import type { Command } from 'commander';

export function addSailVerb(_parent: Command): void {}
