import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useInviteUserMutation, useUpdateUserMutation, type User } from '../../../services/api';
import { requiredText, useApiForm, type ApiForm } from '../../../shared/forms';
import { formatDecimalHours, hoursAsMinutes } from '../capacityHours';
import { useCloseWithMessage } from './useCloseWithMessage';

export const ROLES = ['employee', 'admin'] as const;

const FULL_TIME_MINUTES = [480, 480, 480, 480, 480, 0, 0];

const schema = z.object({
  name: requiredText,
  email: requiredText,
  role: z.enum(ROLES),
  capacityMinutes: z.array(hoursAsMinutes),
});

export type EmployeeForm = ApiForm<z.input<typeof schema>, z.output<typeof schema>>;

/** Edits user, or invites someone when it is undefined. */
export function useEmployeeForm(user: User | undefined): EmployeeForm {
  const { t } = useTranslation();
  const closeWithMessage = useCloseWithMessage();
  const [inviteUser] = useInviteUserMutation();
  const [updateUser] = useUpdateUserMutation();

  return useApiForm({
    schema,
    defaultValues: {
      name: user?.name ?? '',
      email: user?.email ?? '',
      role: user?.role ?? 'employee',
      capacityMinutes: (user?.capacityMinutes ?? FULL_TIME_MINUTES).map(formatDecimalHours),
    },
    async save(values) {
      const { email } = await (
        user
          ? updateUser({ userId: user.id, userPatch: values })
          : inviteUser({ userInput: values })
      ).unwrap();
      return email === user?.email
        ? t('common.saved')
        : t('settings.employees.invitationSent', { email });
    },
    onSaved: closeWithMessage,
  });
}
