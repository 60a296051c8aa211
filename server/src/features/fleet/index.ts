import type { ServerFeature } from '../feature';
import { enforceLimit } from '../plans/limits';

export function createFleetFeature(): ServerFeature {
  return {
    recordHandlers: {
      drone: {
        async preparePut(put) {
          const { user, previous, fields } = put;
          if (fields.status === 'active' && previous?.status !== 'active')
            await enforceLimit(put, 'drones');
          return { ...fields, teamId: fields.teamId === user.teamId ? fields.teamId : null };
        },
      },
    },
  };
}
