import {useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {selectActiveJob} from '../stores/selectors';
import {useNotify} from './useNotify';
import {useProjects} from './useProjects';

/** Real file sizes, largest project first. */
export const useStorageUsage = () => {
  const {engine} = useServices();
  const {showError} = useNotify();
  const projects = useProjects();
  const jobProjectId = useSelector(state => selectActiveJob(state)?.projectId);
  const {data, isError, refetch} = useQuery({
    // Measured again after a delete and after each job.
    queryKey: ['storageUsage', projects.length, jobProjectId],
    queryFn: () => engine.getStorageUsage(),
    keepPreviousData: true,
  });

  const rows = (data ? projects : [])
    .map(project => ({project, sizeBytes: data.projectBytes[project.id] ?? 0}))
    .sort((first, second) => second.sizeBytes - first.sizeBytes);
  return {
    rows,
    isError,
    cacheBytes: data?.cacheBytes,
    totalBytes:
      data && rows.reduce((sum, row) => sum + row.sizeBytes, data.cacheBytes),
    retry: () => refetch(),
    clearCache: () =>
      engine.clearCache().then(
        () => refetch(),
        error => showError("Couldn't clear the cache", error),
      ),
  };
};
