import type { Command } from 'commander';

export function addFileVerbs(_parent: Command): void {}
