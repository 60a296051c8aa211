import { HttpError } from '../../http/errors';
import { canWriteRecord } from '../sync/access';
import type { RecordPut } from '../sync/recordHandler';

/** Reading a team mate's drone or flight gives no right to add maintenance, checklists or permits to it. */
export const parentWriteHandler = {
  async preparePut<Fields>({ user, fields, referencedRows }: RecordPut<Fields>): Promise<Fields> {
    const readOnlyParent = referencedRows.find(row => !canWriteRecord(user, row));
    if (readOnlyParent) {
      const { entity, id } = readOnlyParent;
      throw new HttpError(403, 'forbidden', `The caller cannot edit ${entity} ${id}`);
    }
    return fields;
  },
};
