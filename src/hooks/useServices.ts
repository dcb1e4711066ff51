import {createContext} from 'react';
import type {ServiceContext} from '@/services/ServiceContext';
import {useRequiredContext} from './useRequiredContext';

export const ServicesContext = createContext<ServiceContext | null>(null);

export function useServices(): ServiceContext {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
