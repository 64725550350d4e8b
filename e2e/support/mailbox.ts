import { getRunUrl } from './environment';
import { requestJson } from './http';

/** Returns the latest sign-in code that the fake mailer received for `email`. */
export async function readSignInCode(email: string): Promise<string> {
  const url = `${getRunUrl('E2E_API_URL')}/dev/mailbox?${new URLSearchParams({ email })}`;
  return (await requestJson<{ code: string }>('GET', url)).code;
}
