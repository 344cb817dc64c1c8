import {useMutation, useQuery} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {
  selectCanShowAds,
  selectEntitlement,
  selectIsPro,
} from '../stores/selectors';
import {
  buyPro,
  refreshEntitlement,
  restorePurchases,
} from '../stores/workflows/entitlement';
import {useAppStateChange} from './useDevice';
import {useNotify} from './useNotify';

export const useEntitlement = () => ({
  ...useSelector(selectEntitlement),
  isPro: useSelector(selectIsPro),
  canPurchase: Boolean(useServices().billing),
});

/** A subscription can renew or lapse while the app sits in the background. */
export const useEntitlementRefresh = () => {
  const dispatch = useDispatch();
  useAppStateChange('active', () => dispatch(refreshEntitlement()));
};

export const useOffers = () => {
  const {billing} = useServices();
  const {data, isError, refetch} = useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    enabled: Boolean(billing),
  });
  return {
    offers: data,
    hasFailed: isError || data?.length === 0,
    retry: () => refetch(),
  };
};

export const usePurchases = onGranted => {
  const dispatch = useDispatch();
  const {showError, showInfo, showSuccess} = useNotify();

  const createResultHandler = (title, detail) => isGranted => {
    if (isGranted) {
      showSuccess(
        'Welcome to Pro',
        'High and Lossless are unlocked, and ads are gone.',
      );
      onGranted?.();
    } else {
      showInfo(title, detail);
    }
  };

  const purchase = useMutation({
    mutationFn: productType => dispatch(buyPro(productType)),
    onSuccess: createResultHandler(
      'Purchase pending',
      'Pro starts once the store confirms it.',
    ),
    onError: error =>
      error.code === 'cancelled'
        ? showInfo('Purchase cancelled')
        : showError("The purchase didn't go through", error),
  });
  const restoration = useMutation({
    mutationFn: () => dispatch(restorePurchases()),
    onSuccess: createResultHandler(
      'Nothing to restore',
      'The store has no active Pro purchase for you.',
    ),
    onError: error => showError("Couldn't reach the store", error),
  });

  return {
    buy: purchase.mutate,
    isBuying: purchase.isLoading,
    restore: () => restoration.mutate(),
    isRestoring: restoration.isLoading,
  };
};

/** The ad provider's banner, or null when no ad may show. */
export const useAdBanner = () => {
  const {ads} = useServices();
  return useSelector(selectCanShowAds) && ads ? ads.showBanner() : null;
};
