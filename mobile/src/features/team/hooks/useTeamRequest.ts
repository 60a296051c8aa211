import { useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../../api/client';
import { useActiveAccount } from '../../../session';
import { TEAM_QUERY_KEY } from '../../../store';

/** Returns a function that sends a team request, then syncs the records and reloads the team. */
export function useTeamRequest(): (
  sendRequest: (api: ApiClient) => Promise<void>,
) => Promise<void> {
  const { api, sync } = useActiveAccount();
  const queryClient = useQueryClient();

  /** Syncs first, because the team queries' keys depend on the membership that a pull delivers. */
  async function refreshTeam(): Promise<void> {
    await sync.syncNow();
    await queryClient.invalidateQueries({ queryKey: [TEAM_QUERY_KEY] });
  }

  return async sendRequest => {
    // Queued changes were made under the current membership, so they go first.
    if (sync.hasSendableChanges()) await sync.syncNow();
    try {
      await sendRequest(api);
    } catch (error) {
      // A refusal usually means that the phone's copy is out of date.
      void refreshTeam();
      throw error;
    }
    await refreshTeam();
  };
}
