import { codes } from '../../stores/codes';

export async function clearHistory() {
  for (const { id } of codes.all()) await codes.remove(id);
}
