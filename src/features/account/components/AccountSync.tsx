import { useAccountSync } from '../hooks/useAccountSync';

export function AccountSync(): null {
  useAccountSync();
  return null;
}
