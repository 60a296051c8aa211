import type { AppContext } from '../../server/src/context';

export async function seedDatabase(_context: AppContext, _apiUrl: string): Promise<void> {}
