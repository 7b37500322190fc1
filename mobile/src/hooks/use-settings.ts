import { organisationSettings } from '@doorplate/core';
import { useQuery } from '@tanstack/react-query';
import { adminHttp } from '@/services/admin-http';

export const useSettings = () =>
  useQuery({
    queryKey: ['settings'],
    queryFn: () => adminHttp.json('/settings', organisationSettings),
  });
