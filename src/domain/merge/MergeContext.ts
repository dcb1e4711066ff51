import type {MergeChoices} from '@/types/projectImport';
import type {TombstoneIndex} from './TombstoneIndex';

/** The inputs that all records of one merge share. */
export interface MergeContext {
  projectId: string;
  isNewProject: boolean;
  /** The stored path of the directory that receives the added photos. */
  photoDirectory: string;
  localTombstones: TombstoneIndex;
  incomingDeletions: TombstoneIndex;
  /** Those of both sides. */
  revokedDeletions: TombstoneIndex;
  choices: MergeChoices;
  now: number;
}
