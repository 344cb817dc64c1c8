import {useQuery} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import {openStore} from '../stores';

// Android remounts the app when it recreates the activity, while jobs go on, so
// the store is opened once for the life of the services.
const openingStores = new WeakMap();

const getStore = services => {
  if (!openingStores.has(services)) {
    const opening = openStore(services);
    opening.catch(() => openingStores.delete(services));
    openingStores.set(services, opening);
  }
  return openingStores.get(services);
};

export const useAppStore = () => {
  const services = useServices();
  const {data, error, refetch} = useQuery({
    queryKey: ['store'],
    queryFn: () => getStore(services),
  });
  return {store: data, error, retry: () => refetch()};
};
