import { useMutation } from '@tanstack/react-query';
import { useLanguage } from '../i18n';
import { useApi } from './ApiContext';

/** Emails a sign-in code, written in the current language, to the given address. */
export function useRequestCode() {
  const api = useApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email: string) =>
      api.POST('/auth/code', { body: { email, language } }),
  });
}
