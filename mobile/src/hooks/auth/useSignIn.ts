import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  sendSignInCode,
  signInWithCode,
  signInWithPassword,
  type CodeSignInRequest,
  type PasswordSignInRequest,
} from '../../services/api/generated';
import { useServices } from '../../services/ServicesContext';
import { saveSignIn } from '../../store/authStore';
import { useLanguage } from '../ui/useLanguage';

type Credentials = CodeSignInRequest | PasswordSignInRequest;

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  const services = useServices();
  return useMutation({
    mutationFn: async (body) => {
      const request = 'code' in body ? signInWithCode({ body }) : signInWithPassword({ body });
      await saveSignIn(services, (await request).data);
    },
  });
}

/** Its variable is the e-mail address. */
export function useSendSignInCode(): UseMutationResult<unknown, Error, string> {
  const language = useLanguage();
  return useMutation({ mutationFn: (email) => sendSignInCode({ body: { email, language } }) });
}
