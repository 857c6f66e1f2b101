import fs from 'node:fs';
import path from 'node:path';
import xcode from 'xcode';

export const getProjectPath = filePath => path.resolve(__dirname, '../..', filePath);

export const readProjectFile = filePath => fs.readFileSync(getProjectPath(filePath), 'utf8');

/** Returns the first capture group of every match of `pattern` in `text`. */
export const findAll = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

/** Returns the project-relative path of each file under `directory` whose name matches `pattern`. */
export function listProjectFiles(directory, pattern) {
  return fs
    .readdirSync(getProjectPath(directory), { recursive: true })
    .filter(entry => pattern.test(entry))
    .map(entry => path.posix.join(directory, entry));
}

/** Returns the project-relative path of each file in the Xcode target's Sources or Resources. */
export function listBuildPhaseFiles(phaseName) {
  const { objects } = xcode
    .project(getProjectPath('ios/Witherline.xcodeproj/project.pbxproj'))
    .parseSync().hash.project;
  const getOwnPath = object => object.path?.replaceAll('"', '') ?? '';
  const getDirectory = id => {
    const [groupId, group] =
      Object.entries(objects.PBXGroup).find(([, { children }]) =>
        children?.some(child => child.value === id),
      ) ?? [];
    return group ? path.posix.join(getDirectory(groupId), getOwnPath(group)) : 'ios';
  };
  const [phase] = Object.values(objects[`PBX${phaseName}BuildPhase`]);
  return phase.files
    .map(({ value }) => objects.PBXBuildFile[value].fileRef)
    .map(id => path.posix.join(getDirectory(id), getOwnPath(objects.PBXFileReference[id])));
}
