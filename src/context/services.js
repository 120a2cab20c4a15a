import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import { hasRole } from '../../domain/roles.js';

const Services = createContext(null);

/** Adds `services` to those of the providers above it. */
export function ServicesProvider({ services, children }) {
  const outer = use(Services);
  const all = useMemo(() => ({ ...outer, ...services }), [outer, services]);
  return <Services value={all}>{children}</Services>;
}

export const useServices = () => use(Services);

/** Subscribes to the store of that name among the services. */
export function useAppStore(name, selector) {
  return useStore(useServices()[name], selector);
}

/** Whether the user has at least that role now. It can be taken away while a screen is open. */
export const useHasRole = (role) => useAppStore('session', ({ user }) => hasRole(user, role));
