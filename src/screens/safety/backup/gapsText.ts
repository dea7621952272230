import type { Gaps } from '@/domain/safety/backup/contents';
import type { Wording } from '@/domain/wording';

/** What a backup lacks, in words. Empty when it lacks nothing. */
export function gapsText({ t }: Wording, gaps: Gaps): string {
  return (['leftOut', 'missingPhotos'] as const)
    .filter(kind => gaps[kind] > 0)
    .map(kind => t(`backup.${kind}`, { count: gaps[kind] }))
    .join(' ');
}
