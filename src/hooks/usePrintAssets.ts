import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { loadPrintAssets, type PrintAssets } from '@/print/assets';

interface PrintAssetsState {
  assets: PrintAssets | undefined;
  isError: boolean;
  retry: () => void;
  /** Resolves at once if the assets are loaded, and tries again after a failure. */
  loadAssets: () => Promise<PrintAssets>;
}

/** Starts to read the fonts and art that documents inline, so that they are ready when a button is pressed. */
export function usePrintAssets(): PrintAssetsState {
  const { printer } = useServices();
  const queryClient = useQueryClient();
  const options = queryOptions({
    queryKey: ['printAssets'],
    queryFn: () => loadPrintAssets(printer),
    staleTime: Infinity,
  });
  const { data, isError, refetch } = useQuery(options);

  return { assets: data, isError, retry: () => void refetch(), loadAssets: () => queryClient.fetchQuery(options) };
}
