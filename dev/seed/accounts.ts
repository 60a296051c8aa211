import type { Language, PlanId } from '@vencejo/core';

export interface SampleAccount {
  label: string;
  email: string;
  name: string;
  plan: PlanId;
  language: Language;
}

export const SAMPLE_ACCOUNTS = {
  free: {
    label: 'Free',
    email: 'free@vencejo.test',
    name: 'Lucía Ferrer',
    plan: 'free',
    language: 'en',
  },
  pro: {
    label: 'Pro',
    email: 'pro@vencejo.test',
    name: 'Marcos Ibáñez',
    plan: 'pro',
    language: 'en',
  },
  owner: {
    label: 'Business owner',
    email: 'business@vencejo.test',
    name: 'Nuria Salas',
    plan: 'business',
    language: 'en',
  },
  member: {
    label: 'Business pilot',
    email: 'pilot@vencejo.test',
    name: 'Iker Otero',
    plan: 'free',
    language: 'es',
  },
} satisfies Record<string, SampleAccount>;
