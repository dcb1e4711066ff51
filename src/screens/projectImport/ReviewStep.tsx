import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BottomBar} from '@/components/common/BottomBar';
import {Button} from '@/components/common/Button';
import {Card} from '@/components/common/Card';
import {Screen} from '@/components/common/Screen';
import {ProjectNamesSheet} from '@/screens/projects/ProjectNamesSheet';
import type {ImportOptions} from '@/services/projectImport/applyImport';
import type {ProjectListItem, ProjectNames} from '@/types/project';
import {PlanSummary} from './PlanSummary';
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
  onTargetChange: (projectId: string | null) => void;
  onImport: (options: ImportOptions) => void;
}

export function ReviewStep({
  review,
  projects,
  onTargetChange,
  onImport,
}: ReviewStepProps): ReactElement {
  const {t} = useTranslation();
  const {source, plan, targetProjectId} = review;
  const choiceControl = useMergeChoices();
  const [includesSetup, setIncludesSetup] = useState(true);
  const [isNaming, setIsNaming] = useState(false);
  // The file's surveyor label belongs to another device, so it is never the default.
  const [names, setNames] = useState({
    name: source.name,
    surveyorLabel: projects[0]?.surveyorLabel ?? '',
  });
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

  /** Keeps the names, so that a failed import offers them again. */
  async function submitNames(typedNames: ProjectNames): Promise<void> {
    setNames(typedNames);
    setIsNaming(false);
    await importInto({names: typedNames});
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
        <ProjectNamesSheet
          title={t('projects.newProject')}
          submitLabel={t('projects.create')}
          initialNames={names}
          isSubmitting={false}
          onSubmit={submitNames}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
