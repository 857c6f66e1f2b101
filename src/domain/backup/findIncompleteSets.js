import { groupBy } from '../groupBy';

/** Returns `{id, pickedCount, fileCount}` for each set of which `files` holds only a part. */
export function findIncompleteSets(files) {
  const sets = files.map(file => file.set).filter(Boolean);
  return [...groupBy(sets, set => set.id)]
    .map(([id, members]) => ({
      id,
      pickedCount: new Set(members.map(member => member.fileNumber)).size,
      fileCount: members[0].fileCount,
    }))
    .filter(({ pickedCount, fileCount }) => pickedCount < fileCount);
}
