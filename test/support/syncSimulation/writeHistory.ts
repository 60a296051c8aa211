import type { Entity, Fields } from '@vencejo/core';
import type { TestServer } from '../../../server/test/support/testServer';

export interface RecordWrite {
  id: string;
  entity: Entity;
  deleted: boolean;
  fields: Fields;
  /** The owner's plan at the time of the write. */
  plan: string;
}

/** Makes PostgreSQL log every write, so that the oracle does not depend on the server's reports. */
export async function installWriteHistory(server: TestServer) {
  await server.db.$client.query(`
    create table write_history (
      owner_id uuid, version bigint, id uuid, entity text, deleted boolean, fields jsonb, plan text,
      primary key (owner_id, version));
    create function log_write() returns trigger language plpgsql as $$ begin
      insert into write_history
        select new.owner_id, new.version, new.id, new.entity, new.deleted, new.fields, plan
        from users where id = new.owner_id;
      return null;
    end $$;
    create trigger log_write after insert or update on records
      for each row execute function log_write()`);
}

export async function loadWriteHistory(server: TestServer, userId: string) {
  const { rows } = await server.db.$client.query<RecordWrite>(
    'select * from write_history where owner_id = $1 order by version',
    [userId],
  );
  return rows;
}
