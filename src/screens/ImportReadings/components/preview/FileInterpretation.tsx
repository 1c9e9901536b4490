import type { ReactElement } from 'react';
import { ListRow } from '../../../../components/controls/ListRow';
import { GroupHeading } from '../../../../components/display/GroupHeading';
import { RowsCard } from '../../../../components/layout/Card';
import type { ImportPreview } from '../../../../domain/import/buildPreview';
import type { CsvAnswer } from '../../../../domain/import/csvTypes';
import { findColumnRole } from '../../../../domain/import/table/columnRoles';
import { formatUtcOffset } from '../../../../domain/import/time/utcOffset';
import { useDialogs } from '../../../../hooks/dialogs/useDialogs';
import { useAppStores } from '../../../../hooks/useAppStores';
import type { ImportSource } from '../../../../stores/import/ImportStore';

interface FileInterpretationProps {
  source: ImportSource;
  preview: ImportPreview;
}

function describeIgnoredColumns(names: string[]): string {
  const hasAirHumidity = names.map(findColumnRole).includes('airHumidity');
  return (
    names.join(', ') +
    (hasAirHumidity ? '. Air humidity isn’t compost moisture.' : '')
  );
}

export function FileInterpretation({
  source,
  preview: { utcOffsetMinutes, ignoredColumnNames, inferredAnswers },
}: FileInterpretationProps): ReactElement {
  const { csvImport } = useAppStores();
  const { showMenu } = useDialogs();

  function openAnswerMenu(answer: CsvAnswer, index: number): void {
    const { question } = answer;
    // Later questions depend on this answer, so they are asked again.
    const earlierAnswers = source.answers.slice(0, index);
    showMenu({
      title: question.title,
      items: question.choices.map((choice) => ({
        label: choice.label,
        detail: choice.detail,
        isSelected:
          JSON.stringify(choice.options) ===
          JSON.stringify(answer.choice.options),
        onPress: () =>
          void csvImport.applyAnswers(source, [
            ...earlierAnswers,
            { question, choice },
          ]),
      })),
    });
  }

  return (
    <>
      <GroupHeading title="How it was read" />
      <RowsCard>
        {[...source.answers, ...inferredAnswers].map((answer, index) => (
          <ListRow
            key={answer.question.answerLabel}
            title={answer.question.answerLabel}
            value={answer.choice.label}
            onPress={() => openAnswerMenu(answer, index)}
          />
        ))}
        <ListRow
          title="Time zone"
          detail={
            utcOffsetMinutes === undefined
              ? 'This phone’s, unless a row gives its own'
              : `${formatUtcOffset(utcOffsetMinutes)} in the file, shown here in this phone’s time`
          }
        />
        {ignoredColumnNames.length > 0 && (
          <ListRow
            title="Columns left out"
            detail={describeIgnoredColumns(ignoredColumnNames)}
          />
        )}
      </RowsCard>
    </>
  );
}
