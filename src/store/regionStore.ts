import { create } from 'zustand';

import { createChartSet, listChartFiles, type ReadPath } from '../lib/chart/chartSet';
import { CATALOG_PATH, filePath, parseCatalog, type Catalog } from '../lib/chart/format';
import { buildConfig } from '../services/config';
import { files } from '../services/files/files';
import { setDownloadedCharts } from './chartStore';

const PARALLEL_FILES = 6;

export const useRegions = create<{ fileCount: number; progress: number | null }>(() => ({
  fileCount: 0,
  progress: null,
}));

const readStored: ReadPath = (path) => files().read(`charts/${path}`);

function chartHostUrl(): string {
  return (
    buildConfig().chartUrl.replace(/([^/])$/, '$1/') ||
    (globalThis.location ? `${globalThis.location.origin}/charts/` : '')
  );
}

const readFromHost: ReadPath = async (path) => {
  const response = await fetch(chartHostUrl() + path);
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
};

/** What the host offers, or null when there is no host or it cannot be read. */
export async function readHostCatalog(): Promise<Catalog | null> {
  return readFromHost(CATALOG_PATH)
    .then(parseCatalog)
    .catch(() => null);
}

export async function loadRegions(): Promise<void> {
  const held = await listChartFiles(readStored).catch(() => []);
  setDownloadedCharts(createChartSet(held, readStored));
  useRegions.setState({ fileCount: held.length });
}

export async function copyAllCharts(): Promise<Catalog> {
  useRegions.setState({ progress: 0 });
  try {
    const catalogBytes = await readFromHost(CATALOG_PATH);
    const catalog = parseCatalog(catalogBytes);
    const paths = [
      ...new Set([...catalog.blocks, ...(await listChartFiles(readFromHost))].map(({ hash }) => filePath(hash))),
    ];
    const total = paths.length;
    const copyRest = async (): Promise<void> => {
      for (let path = paths.pop(); path; path = paths.pop()) {
        await files().write(`charts/${path}`, await readFromHost(path));
        useRegions.setState({ progress: Math.round((1 - paths.length / total) * 20) / 20 });
      }
    };
    await Promise.all(Array.from({ length: PARALLEL_FILES }, copyRest));
    await files().write(`charts/${CATALOG_PATH}`, catalogBytes);
    await loadRegions();
    return catalog;
  } finally {
    useRegions.setState({ progress: null });
  }
}
