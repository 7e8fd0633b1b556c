import { useListUsersQuery } from '../../../services/api';
import type { Option } from '../../../shared/components';

/** Returns the active users, admins included, as options with their full names. */
export function useEmployeeOptions(): Option<string>[] {
  const users = useListUsersQuery().currentData?.items ?? [];
  return users.filter(user => user.active).map(user => ({ value: user.id, label: user.name }));
}
