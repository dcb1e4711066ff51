import type {Database} from '@/database/Database';
import type {HeadlessPlatform} from '@/platform/Platform';

/** The first argument of every service function. */
export interface ServiceContext {
  platform: HeadlessPlatform;
  database: Database;
}
