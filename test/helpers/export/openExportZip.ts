import { unzipSync } from 'fflate';
import Papa from 'papaparse';

export function openExportZip(bytes: Uint8Array) {
  const files = unzipSync(bytes);
  const readText = (name: string) => Buffer.from(files[name]).toString('utf8');
  const readJson = (name: string) => JSON.parse(readText(name));
  const recordFiles = Object.keys(files)
    .filter((name) => name.startsWith('records/'))
    .sort()
    .map(readJson);
  return {
    files,
    readJson,
    manifest: readJson('manifest.json'),
    projects: readJson('projects.json'),
    readings: Papa.parse(readText('readings.csv'), {
      header: true,
      skipEmptyLines: true,
    }).data,
    recordFiles,
    records: recordFiles.flat(),
  };
}
