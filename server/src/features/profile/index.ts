import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/users';
import { HttpError } from '../../http/errors';
import type { ServerFeature } from '../feature';

export function createProfileFeature(): ServerFeature {
  return {
    recordHandlers: {
      profile: {
        async preparePut({ transaction, user, id, fields }) {
          if (id !== user.id)
            throw new HttpError(403, 'forbidden', "A profile's id is its user's id");
          const { name, operatorRegNo, phone, language } = fields;
          await transaction
            .update(users)
            .set({ name, operatorRegNo, phone, language })
            .where(eq(users.id, id));
          return fields;
        },
        prepareDelete() {
          throw new HttpError(403, 'forbidden', 'A profile is deleted only with its account');
        },
      },
    },
  };
}
