import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { api, useLoginMutation, type LoginInput } from '../../../services/api';
import { useDevice } from '../../../services/device';
import { profileLoaded } from '../../../services/session';
import { requiredText, useApiForm, type ApiForm } from '../../../shared/forms';

const schema = z.object({ email: requiredText, password: z.string().min(1, 'required') });

export function useSignInForm(): ApiForm<LoginInput, LoginInput> {
  const dispatch = useDispatch();
  const { tokenStorage } = useDevice();
  const [login] = useLoginMutation();
  const [loadProfile] = api.useLazyGetProfileQuery();

  return useApiForm({
    schema,
    defaultValues: { email: '', password: '' },
    async save(loginInput) {
      await tokenStorage.saveTokens(await login({ loginInput }).unwrap());
      return loadProfile().unwrap();
    },
    onSaved: profile => dispatch(profileLoaded(profile)),
  });
}
