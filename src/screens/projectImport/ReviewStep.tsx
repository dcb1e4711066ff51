import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomBar} from '@/components/common/BottomBar';
import {Button} from '@/components/common/Button';
import {Card} from '@/components/common/Card';
import {Screen} from '@/components/common/Screen';
import type {ImportOptions} from '@/services/projectImport/applyImport';
import type {ProjectListItem} from '@/types/project';
import {PlanSummary} from './PlanSummary';
import {RestoreSheet} from './RestoreSheet';
import {ReviewList} from './ReviewList';
import {SourceCard} from './SourceCard';
import {TargetRow} from './TargetRow';
import {useLaterEditPrompt} from './useLaterEditPrompt';
import {useMergeChoices} from './useMergeChoices';
import type {Review} from './useProjectImport';
import {useReviewLeaveGuard} from './useReviewLeaveGuard';

interface ReviewStepProps {
  review: Review;
  projects: ProjectListItem[];
  isImporting: boolean;
  onTargetChange: (projectId: string | null) => void;
  onImport: (options: ImportOptions) => void;
}

export function ReviewStep({
  review,
  projects,
  isImporting,
  onTargetChange,
  onImport,
}: ReviewStepProps): ReactElement {
  const {t} = useTranslation();
  const {source, plan, targetProjectId} = review;
  const choiceControl = useMergeChoices();
  const [includesSetup, setIncludesSetup] = useState(true);
  const [isNaming, setIsNaming] = useState(false);
  const completeChoices = useLaterEditPrompt(plan.deletions);
  useReviewLeaveGuard(choiceControl.choices.size > 0);

  async function importInto(target: ImportOptions['target']): Promise<void> {
    const choices = await completeChoices(choiceControl.choices);
    if (choices) {
      onImport({target, choices, includesSetup});
    }
  }

  async function confirmReview(): Promise<void> {
    if (targetProjectId === null) {
      setIsNaming(true);
    } else {
      await importInto({projectId: targetProjectId});
    }
  }

  const footer = (
    <BottomBar>
      <Button
        label={t(targetProjectId === null ? 'common.import' : 'projectImport.merge')}
        onPress={confirmReview}
        style={styles.button}
      />
    </BottomBar>
  );

  return (
    <Screen title={t('common.import')} footer={footer}>
      <ReviewList review={review} {...choiceControl}>
        <SourceCard source={source} />
        <Card title={t('projectImport.target')} isPadded={false}>
          <TargetRow review={review} projects={projects} onChange={onTargetChange} />
          <PlanSummary
            plan={plan}
            includesSetup={includesSetup}
            onIncludesSetupChange={setIncludesSetup}
          />
        </Card>
      </ReviewList>
      {isNaming && (
        <RestoreSheet
          // The file's label belongs to another device, so it is never the default.
          initialNames={{name: source.name, surveyorLabel: projects[0]?.surveyorLabel ?? ''}}
          isSubmitting={isImporting}
          onSubmit={names => importInto({names})}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
