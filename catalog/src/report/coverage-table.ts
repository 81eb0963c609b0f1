import type { Goal } from '../book/coverage';
import { columns } from './columns';

function verdict({ has, atLeast, missing }: Goal): string {
  if (has >= atLeast) return 'met';
  return missing ? `NOT MET: ${missing.join(', ')}` : 'NOT MET';
}

export function coverageTable(goals: readonly Goal[]): string {
  return columns([
    ['Coverage', 'has', 'needs', ''],
    ...goals.map((goal) => [goal.name, goal.has, goal.atLeast, verdict(goal)]),
  ]);
}
