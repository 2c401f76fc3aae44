import { useState } from 'react';

import { regenerateDisplayToken } from '@/api/display';
import { useServices } from '@/context/ServicesContext';
import type { Classroom } from '@/domain/types';
import { useApiClient } from '@/hooks/useApiClient';
import { useSynchronize } from '@/hooks/useSynchronize';

interface DisplayLink {
  /** Null until the server has created the class. */
  url: string | null;
  regenerateLink: () => Promise<void>;
}

export function useDisplayLink(classroom: Classroom): DisplayLink {
  const { apiUrl } = useServices();
  const apiClient = useApiClient();
  const synchronize = useSynchronize();
  const [replacement, setReplacement] = useState<{ voidedToken: string; token: string } | null>(null);
  // The snapshot keeps the voided token until the next sync succeeds.
  const token = replacement?.voidedToken === classroom.displayToken ? replacement.token : classroom.displayToken;

  const regenerateLink = async (): Promise<void> => {
    const newToken = await regenerateDisplayToken(apiClient, classroom.id);
    setReplacement({ voidedToken: classroom.displayToken, token: newToken });
    void synchronize();
  };

  return { url: token ? `${apiUrl}/live/${token}` : null, regenerateLink };
}
