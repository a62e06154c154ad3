import type { Command } from 'commander';

export function addFishingVerb(_parent: Command): void {}
