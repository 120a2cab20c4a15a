import { hasRole } from '../../../domain/roles.js';
import { useAppStore } from '../../context/services.js';

export const useCanCommand = () => useAppStore('session', ({ user }) => hasRole(user, 'commander'));
