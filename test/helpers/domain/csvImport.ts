import dayjs from 'dayjs';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { parseReadingsCsv } from '../../../src/domain/import/parseReadingsCsv';

export function parseLines(lines: string[], options = {}) {
  return parseReadingsCsv(lines.join('\n'), options);
}

/** Parses `lines`, and answers the first question with the choice `label`. */
export function parseWithAnswer(lines: string[], label: string) {
  const { choices } = parseLines(lines).question;
  return parseLines(
    lines,
    choices.find((choice) => choice.label === label).options,
  );
}

export function parseLocalTime(isoText: string) {
  return dayjs(isoText).valueOf();
}

export function setPickedCsv({ filePicker }: FakeServices, text: string) {
  filePicker.file = { name: 'log.csv', bytes: new TextEncoder().encode(text) };
}
