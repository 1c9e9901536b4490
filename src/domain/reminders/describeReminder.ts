import { GUIDANCE_TEXT } from '../../data/guidanceText';
import type { ReminderKind } from '../../types/notification';
import { getStalenessGuidanceId } from '../assessment/guidance';
import { compareNames } from '../project/compareByName';
import type { DueTask } from './dueTasks';

const MAX_LISTED_NAME_COUNT = 3;

interface ReminderText {
  title: string;
  body: string;
}

function isOptionalTurn({ kind, assessment: { countdown } }: DueTask): boolean {
  return kind === 'turn' && countdown.kind === 'turn' && countdown.isOptional;
}

export function describeSingleReminder(task: DueTask): ReminderText {
  const { project, guidance } = task.assessment;
  switch (task.kind) {
    case 'turn':
      return isOptionalTurn(task)
        ? {
            title: `Optional turn for ${project.name}`,
            body: 'A turn speeds it up, but it will rot down without one.',
          }
        : {
            title: `Turn ${project.name}`,
            body: 'A turn lets in the air that keeps it working.',
          };
    case 'reading':
      return {
        title: `Check on ${project.name}`,
        body: GUIDANCE_TEXT[getStalenessGuidanceId(project)].body,
      };
    case 'fermentEnd':
      return {
        title: `${project.name} has fermented`,
        body: GUIDANCE_TEXT.bokashiFermented.body,
      };
    case 'drain':
      return {
        title: `Drain ${project.name}`,
        body: GUIDANCE_TEXT.bokashiDrainDue.body,
      };
    case 'reheat':
      return {
        title: guidance.some(({ id }) => id === 'curingStillHot')
          ? `${project.name} is still hot`
          : `${project.name} is heating up again`,
        body: 'It is still breaking down. Keep it away from plants until it cools.',
      };
  }
}

/** Returns "A and B", "A, B and C" or "A, B and 5 more". */
function formatNameList(names: string[]): string {
  const leadingNames = names.slice(
    0,
    Math.min(names.length, MAX_LISTED_NAME_COUNT) - 1,
  );
  const remainingCount = names.length - leadingNames.length;
  const lastItem =
    remainingCount === 1 ? names.at(-1) : `${remainingCount} more`;
  return `${leadingNames.join(', ')} and ${lastItem}`;
}

/** `tasks` are two or more tasks of `kind`. */
export function describeGroupReminder(
  kind: ReminderKind,
  tasks: DueTask[],
): ReminderText {
  const hasRequiredTask = !tasks.every(isOptionalTurn);
  const countText = `${tasks.length} batches`;
  const titles: Record<ReminderKind, string> = {
    turn: hasRequiredTask
      ? `Turn ${countText}`
      : `Optional turn for ${countText}`,
    reading: `Check on ${countText}`,
    fermentEnd: `${countText} have fermented`,
    drain: `Drain ${countText}`,
    reheat: `${countText} are hot while curing`,
  };
  const names = tasks.map((task) => {
    const { name } = task.assessment.project;
    return hasRequiredTask && isOptionalTurn(task)
      ? `${name} (optional)`
      : name;
  });
  return {
    title: titles[kind],
    body: formatNameList(names.sort(compareNames)),
  };
}
