import type { Me, ServiceFacts } from '@/domain/api/accounts';
import { http } from '@/lib/http';

export const fetchMe = async () => (await http.get<Me>('/me')).data;

export const fetchServiceFacts = async () => (await http.get<ServiceFacts>('/auth/about')).data;
