import type { Page } from '@playwright/test';
import {
  clickButton,
  clickOption,
  openProject,
} from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

const SYMPTOM_CHECK = 'Something looks or smells wrong?';

/** Opens a new project of 20 days with one reading a day, the last one now. */
async function openNewProject(
  page: Page,
  fields: object,
  readings: object[] = [],
) {
  await page.evaluate(
    async ([projectFields, readingFields]) => {
      const { projects, logs } = window.tilthPreview.stores;
      const projectId = await projects.createProject({
        name: 'Back step',
        isOutdoor: false,
        startedAt: '2027-04-25',
        ...projectFields,
      });
      for (const [index, reading] of readingFields.entries()) {
        const ageDays = readingFields.length - 1 - index;
        await logs.addReading(projectId, {
          takenAt: Date.now() - ageDays * 86_400_000,
          ...reading,
        });
      }
    },
    [fields, readings] as const,
  );
  await openProject(page, 'Back step');
}

async function openWetTumblerDiagnosis(page: Page) {
  await openNewProject(page, { method: 'tumbler' }, [
    { moisturePct: 70, squeezeLevel: 'wet' },
  ]);
  await clickButton(page, SYMPTOM_CHECK);
  await clickButton(page, 'Rotten smell');
}

async function openPartialHarvest(page: Page) {
  await openProject(page, 'Shed worms');
  await clickButton(page, /^Partial harvest/);
}

defineScene('care-symptom-list', 'garden', async (page) => {
  await openProject(page, 'Patio tumbler');
  await clickButton(page, SYMPTOM_CHECK);
});

defineScene('care-symptom-harmful', undefined, openWetTumblerDiagnosis);

defineScene('care-symptom-normal', 'garden', async (page) => {
  await openProject(page, 'Kitchen bucket');
  await clickButton(page, SYMPTOM_CHECK);
  await clickButton(page, 'White mould');
});

defineScene('care-symptom-open', undefined, async (page) => {
  await openWetTumblerDiagnosis(page);
  await clickButton(page, 'Log this sign');
});

defineScene('care-symptom-edit', undefined, async (page) => {
  await openWetTumblerDiagnosis(page);
  await clickButton(page, 'Log this sign');
  await clickButton(page, /^Rotten smell, Today/);
});

defineScene('care-trends', undefined, (page) =>
  openNewProject(page, { method: 'vermi' }, [
    { tempC: 19, moisturePct: 72 },
    { tempC: 22, moisturePct: 67 },
    { tempC: 24, moisturePct: 63 },
  ]),
);

defineScene('care-fire-risk', undefined, (page) =>
  openNewProject(page, { method: 'hot' }, [{ tempC: 85, moisturePct: 20 }]),
);

defineScene('care-symptom-fire-risk', undefined, async (page) => {
  await openNewProject(page, { method: 'hot' }, [
    { tempC: 64, probeTempsC: [85, 55, 52] },
  ]);
  await clickButton(page, SYMPTOM_CHECK);
  await clickButton(page, 'Rotten smell');
});

defineScene('care-drain-overdue', undefined, (page) =>
  openNewProject(page, { method: 'bokashi', startedAt: '2027-05-05' }),
);

defineScene('care-drain-due', undefined, (page) =>
  openNewProject(page, { method: 'bokashi', startedAt: '2027-05-10' }),
);

defineScene('care-chart-markers', 'garden', async (page) => {
  await openProject(page, 'Shed worms');
  await page.getByText('Log care').scrollIntoViewIfNeeded();
});

defineScene('care-log', 'garden', async (page) => {
  await openProject(page, 'Shed worms');
  await clickButton(page, /^Log care/);
});

for (const method of ['bokashi', 'tumbler']) {
  defineScene(`care-filling-${method}`, undefined, (page) =>
    openNewProject(page, { method, isFilling: true, startedAt: '2027-05-14' }),
  );
}

defineScene('care-marked-full', undefined, async (page) => {
  await openNewProject(page, {
    method: 'bokashi',
    isFilling: true,
    startedAt: '2027-05-10',
  });
  await clickButton(page, 'Mark as full');
});

defineScene('care-project-form', undefined, async (page) => {
  await clickButton(page, 'New batch');
  await clickOption(page, 'Tumbler');
  await page.getByRole('switch', { name: 'Still filling' }).click();
  await page.getByLabel('Check every').fill('7');
});

defineScene('care-partial-harvest', 'garden', async (page) => {
  await openPartialHarvest(page);
  await page.getByLabel('Yield').fill('4.5');
});

defineScene('care-partial-harvest-error', 'garden', async (page) => {
  await openPartialHarvest(page);
  await clickButton(page, 'Save');
});

defineScene('care-harvest-choice', 'garden', async (page) => {
  await openProject(page, 'Shed worms');
  await clickButton(page, 'Harvest');
});

defineScene('care-run-summary', 'garden', async (page) => {
  await openPartialHarvest(page);
  await page.getByLabel('Yield').fill('4.5');
  await clickButton(page, 'Save');
  await clickButton(page, 'Harvest');
  await page.getByLabel('Yield').fill('7');
  await clickOption(page, /^4 stars/);
  await clickButton(page, 'Finish batch');
  await page.getByRole('button', { name: 'Share as image' }).waitFor();
});

defineScene('care-start-again', 'garden', async (page) => {
  await clickOption(page, 'Finished');
  await openProject(page, 'Spring drum');
});
