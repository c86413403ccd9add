import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchPhoto } from '@/services/uploads';

export const usePhoto = (key?: string | null) =>
  useQuery({
    queryKey: ['photo', key],
    queryFn: key ? () => fetchPhoto(key) : skipToken,
    staleTime: Infinity,
  }).data;
