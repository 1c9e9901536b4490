import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ListRow } from '../../../components/controls/ListRow';
import { Typography } from '../../../components/display/Typography';
import { BannerCard } from '../../../components/layout/BannerCard';
import { CardSegment } from '../../../components/layout/CardSegment';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import type { CsvChoice, CsvQuestion } from '../../../domain/import/csvTypes';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStores } from '../../../hooks/useAppStores';
import type { ImportSource } from '../../../stores/import/ImportStore';
import { spacingScale } from '../../../theme/metrics';
import { ImportLayout } from './ImportLayout';
import { SelectFileButton } from './SelectFileButton';

interface QuestionStepProps {
  source: ImportSource;
  question: CsvQuestion;
}

export function QuestionStep({
  source,
  question,
}: QuestionStepProps): ReactElement {
  const { csvImport } = useAppStores();
  const { title, explanation, choices } = question;
  useAnnouncement(title);

  function selectChoice(choice: CsvChoice): void {
    void csvImport.applyAnswers(source, [
      ...source.answers,
      { question, choice },
    ]);
  }

  return (
    <ImportLayout
      footer={
        <SelectFileButton projectId={source.projectId} emphasis="tonal" />
      }
    >
      <FlatList
        key={title}
        data={choices}
        contentContainerStyle={layoutStyles.screenContent}
        ListHeaderComponent={
          <BannerCard style={styles.banner}>
            <Typography variant="caption" color="mutedText" numberOfLines={2}>
              {source.fileName}
            </Typography>
            <Typography role="heading" variant="metric">
              {title}
            </Typography>
            <Typography color="mutedText">{explanation}</Typography>
          </BannerCard>
        }
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === choices.length - 1}
          >
            <ListRow
              title={item.label}
              detail={item.detail}
              onPress={() => selectChoice(item)}
            />
          </CardSegment>
        )}
      />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacingScale.md },
});
