import {listRecordPage} from '@/database/recordListRepository';
import {createTestContext} from '../createTestContext';
import {seedRecords} from './seedRecords';

export const DEFAULT_QUERY = {filter: {}, searchText: '', order: 'newest'};

export async function createRecordsFixture(samples, operatingSystem = 'android') {
  const {context} = await createTestContext({operatingSystem});
  const {project, records} = await seedRecords(context, samples);

  /** Reads every page. */
  async function listRecords(query = {}, executor = context.database) {
    const listedRecords = [];
    let cursor = null;
    do {
      const page = await listRecordPage(executor, project.id, {...DEFAULT_QUERY, ...query}, cursor);
      listedRecords.push(...page.records);
      cursor = page.nextCursor;
    } while (cursor);
    return listedRecords;
  }

  const listNumbers = async (query = {}) =>
    (await listRecords(query)).map(record => record.sequenceNumber);

  return {context, project, records, listRecords, listNumbers};
}
