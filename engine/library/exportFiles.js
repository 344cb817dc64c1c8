import {
  createTemporaryPath,
  getUri,
  removeAtomically,
  resolveUri,
  withTemporaryPath,
  writeNewTextFile,
} from './dataFiles.js';
import {createFileName, createUniqueFileName} from './fileName.js';
import {getProjectPath, listNames} from './projectFiles.js';
import {EXPORTS_NAME, getProjectUri} from './projectLayout.js';

const getExportPath = (runtime, {projectId, exportId}) =>
  resolveUri(
    runtime,
    `${getProjectUri(projectId)}/${EXPORTS_NAME}/${exportId}`,
  );

const listExportFileNames = async (runtime, exportsDirectory) => {
  const exportIds = await listNames(runtime, exportsDirectory);
  const names = await Promise.all(
    exportIds.map(id => listNames(runtime, `${exportsDirectory}/${id}`)),
  );
  return names.flat();
};

/**
 * Has `render(outputPath)` write to a temporary path, then gives the file its
 * readable name, so no title reaches FFmpeg and a failure leaves nothing.
 */
export const storeExport = (runtime, {projectId, exportId, name}, render) =>
  withTemporaryPath(runtime, async workDirectory => {
    const {files} = runtime;
    await files.makeDirectory(workDirectory);
    const renderPath = `${workDirectory}/render`;
    const result = await render(renderPath);

    const directory = `${getProjectPath(runtime, projectId)}/${EXPORTS_NAME}`;
    const fileName = createUniqueFileName(
      name,
      await listExportFileNames(runtime, directory),
    );
    const exportPath = getExportPath(runtime, {projectId, exportId});
    await files.move(renderPath, `${workDirectory}/${fileName}`);
    await files.makeDirectory(directory);
    await files.move(workDirectory, exportPath);
    return {...result, fileUri: getUri(runtime, `${exportPath}/${fileName}`)};
  });

export const describeExport = async (runtime, ids) => {
  const directory = getExportPath(runtime, ids);
  const [{name, sizeBytes}] = await runtime.files.listDirectory(directory);
  return {fileUri: getUri(runtime, `${directory}/${name}`), sizeBytes};
};

export const deleteExport = (runtime, ids) =>
  removeAtomically(runtime, getExportPath(runtime, ids));

/** Writes text for the share sheet; the file lasts until the next start. */
export const writeSharedText = async (runtime, {name, text}) => {
  const directory = await createTemporaryPath(runtime);
  const path = `${directory}/${createFileName(name)}`;
  await runtime.files.makeDirectory(directory);
  await writeNewTextFile(runtime, path, text);
  return getUri(runtime, path);
};
